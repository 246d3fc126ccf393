package chat

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

var chatKeyset = pagination.Keyset{TimeColumn: "membership.last_activity_at", IDColumn: "membership.chat_id"}

// ListChats returns the chats of viewerID that match params, most recently active first.
func (s *Service) ListChats(
	ctx context.Context,
	viewerID uuid.UUID,
	params openapi.ListChatsParams,
) (openapi.ChatPage, error) {
	after, err := pagination.DecodeCursor[pagination.Position](params.Cursor)
	if err != nil {
		return openapi.ChatPage{}, err
	}
	db := s.db.WithContext(ctx)
	chats := queryFilteredChats(db, viewerID, *cmp.Or(params.Filter, new(openapi.ChatFilterAll)))
	if query := text.CleanQuery(params.Query); query != "" {
		chats = restrictToName(chats, query)
	}
	rows := selectChatRows(db, chatKeyset.Apply(chats, after), viewerID)
	page, err := pagination.List(rows, chatKeyset, nil, func(row chatRow) chatRow { return row })
	if err != nil {
		return openapi.ChatPage{}, err
	}
	chatIDs := make([]uuid.UUID, len(page.Items))
	for index, row := range page.Items {
		chatIDs[index] = row.ChatID
	}
	members, err := database.FindRows[memberRow](queryMembers(db, viewerID, chatIDs...).
		Select("chat_id, "+person.SummaryColumns).Where("chat_members.user_id <> ?", viewerID))
	if err != nil {
		return openapi.ChatPage{}, err
	}
	items, err := s.presentChats(db, viewerID, members, page.Items...)
	return openapi.ChatPage{Items: items, NextCursor: page.NextCursor}, err
}

func queryFilteredChats(db *gorm.DB, viewerID uuid.UUID, filter openapi.ChatFilter) *gorm.DB {
	chats := visibility.QueryChats(db, viewerID)
	if filter == openapi.ChatFilterRequests {
		return chats.Where("membership.state = 'requested'")
	}
	chats = chats.Where("membership.state = 'accepted'")
	switch filter {
	case openapi.ChatFilterUnread:
		return chats.Where("(?)", selectHasRow(queryUnreadMessages(db, viewerID)))
	case openapi.ChatFilterGroups:
		return chats.Where("chats.type = 'group'")
	case openapi.ChatFilterTags:
		return chats.Where("(?)", selectHasRow(visibility.QueryMembershipMessages(db, viewerID).
			Joins("JOIN message_tags ON message_tags.message_id = messages.id").
			Where("message_tags.user_id = membership.user_id AND message_tags.chat_id = membership.chat_id")))
	default:
		return chats
	}
}

// selectHasRow yields true or NULL. Unlike EXISTS, PostgreSQL cannot turn it into a join that reads whole chats.
func selectHasRow(messages *gorm.DB) *gorm.DB {
	return messages.Select("true").Limit(1)
}

func queryUnreadMessages(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return visibility.QueryMembershipMessages(db, viewerID).
		Where("messages.sequence_number > membership.last_seen_sequence_number").
		Where("messages.author_id <> membership.user_id AND NOT messages.deleted_for_all").
		Order(newestFirst)
}

func restrictToName(chats *gorm.DB, query string) *gorm.DB {
	const peerName = "(SELECT display_name || ' ' || handle COLLATE \"default\" FROM users WHERE id = " + visibility.ChatPeerID + ")"
	return chats.Where(
		"fold_text(COALESCE("+peerName+", chats.name)) LIKE fold_text(?)",
		database.BuildContainsPattern(query),
	)
}

// CountChats counts the unread chats and the requests of viewerID.
func (s *Service) CountChats(ctx context.Context, viewerID uuid.UUID) (openapi.ChatCounts, error) {
	db := s.db.WithContext(ctx)
	return database.FindRow[openapi.ChatCounts](queryFilteredChats(db, viewerID, openapi.ChatFilterUnread).Select(
		"count(*) AS unread_count, count(*) FILTER (WHERE NOT membership.muted) AS badge_count, (?) AS request_count",
		queryFilteredChats(db, viewerID, openapi.ChatFilterRequests).Select("count(*)")))
}

// SetMuted stops or resumes the pushes of a chat for viewerID.
func (s *Service) SetMuted(ctx context.Context, viewerID, chatID uuid.UUID, isMuted bool) error {
	return s.changeChat(ctx, viewerID, chatID, func(tx *transaction, _ chatView) error {
		tx.addChangedEvent(chatID, viewerID)
		return updateMember(tx.db, chatID, viewerID, "muted", isMuted)
	})
}
