package notification

import (
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// kindRule holds what differs between the kinds of notification.
type kindRule struct {
	topic openapi.NotificationTopic
	// linkKind is what a notification without a target opens.
	linkKind openapi.NotificationLinkKind
	// pushText follows the actor's name, if there is an actor, for a recipient who opted in to names.
	pushText string
	// isMergeable makes unread events about one target share a row.
	isMergeable bool
	// isRenewable makes an event notify again when it is repeated after renewalDelay.
	isRenewable bool
}

var kindRules = map[openapi.NotificationKind]kindRule{
	openapi.NotificationKindLike: {
		topic:       openapi.NotificationTopicLikes,
		pushText:    "liked your post",
		isMergeable: true,
	},
	openapi.NotificationKindStoryHeart: {
		topic:       openapi.NotificationTopicLikes,
		pushText:    "loved your story",
		isMergeable: true,
	},
	openapi.NotificationKindComment: {topic: openapi.NotificationTopicComments, pushText: "commented on your post"},
	openapi.NotificationKindTag:     {topic: openapi.NotificationTopicTags, pushText: "tagged you"},
	openapi.NotificationKindFollow: {
		topic: openapi.NotificationTopicFollowers, linkKind: openapi.NotificationLinkKindProfile,
		pushText: "started following you",
	},
	openapi.NotificationKindBuddyRequest: {
		topic: openapi.NotificationTopicBuddies, linkKind: openapi.NotificationLinkKindBuddyRequest,
		pushText: "wants to be your buddy", isRenewable: true,
	},
	openapi.NotificationKindBuddyAccepted: {
		topic: openapi.NotificationTopicBuddies, linkKind: openapi.NotificationLinkKindProfile,
		pushText: "accepted your buddy request", isRenewable: true,
	},
	openapi.NotificationKindWorkPublished: {
		topic: openapi.NotificationTopicTeam, linkKind: openapi.NotificationLinkKindOwnWork,
		pushText: "Your writing was published",
	},
	openapi.NotificationKindWorkReturned: {
		topic: openapi.NotificationTopicTeam, linkKind: openapi.NotificationLinkKindOwnWork,
		pushText: "The editors have notes on your writing",
	},
	openapi.NotificationKindWorkUnpublished: {
		topic: openapi.NotificationTopicTeam, linkKind: openapi.NotificationLinkKindOwnWork,
		pushText: "Your writing was unpublished",
	},
	openapi.NotificationKindModerationNotice: {
		topic: openapi.NotificationTopicTeam, linkKind: openapi.NotificationLinkKindModerationNotice,
		pushText: "The moderators sent you a notice",
	},
}

func listKinds(topic openapi.NotificationTopic) model.Array[string] {
	kinds := model.Array[string]{}
	for kind, rule := range kindRules {
		if rule.topic == topic {
			kinds = append(kinds, string(kind))
		}
	}
	return kinds
}
