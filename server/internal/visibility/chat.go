package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ChatPeerID is, in a QueryChats query, the other member of a direct chat, and NULL for a group.
const ChatPeerID = "COALESCE(NULLIF(chats.first_user_id, membership.user_id), chats.second_user_id)"

// QueryChats selects the chats that viewerID may see, joined to the viewer's chat_members row as membership.
func QueryChats(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	chats := db.Table("chats").
		Joins("JOIN chat_members membership ON membership.chat_id = chats.id").
		Where("membership.user_id = ? AND membership.state IN ('accepted', 'requested')", viewerID)
	return ExcludeHiddenUsers(chats, viewerID, "COALESCE("+ChatPeerID+", membership.user_id)")
}

// QueryChat selects one chat if viewerID may see it.
func QueryChat(db *gorm.DB, viewerID, chatID uuid.UUID) *gorm.DB {
	return QueryChats(db, viewerID).Where("chats.id = ?", chatID)
}

// QueryMessages selects the messages that viewerID may see: those of the viewer's chats, since joining.
func QueryMessages(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return queryContent(db, viewerID, "messages").
		Where("EXISTS (?)", restrictToMembership(QueryChats(db, viewerID).Select("1")))
}

// QueryChatMessages is QueryMessages for one chat. It checks the membership once.
func QueryChatMessages(db *gorm.DB, viewerID, chatID uuid.UUID) *gorm.DB {
	joinedSequenceNumber := QueryChat(db, viewerID, chatID).Select("membership.joined_sequence_number")
	return queryContent(db, viewerID, "messages").
		Where("messages.chat_id = ? AND messages.sequence_number > (?)", chatID, joinedSequenceNumber)
}

// QueryMembershipMessages is QueryMessages for one chat, as a subquery of a QueryChats query.
// It drops the erased messages of a purged account, which have no sender to show.
func QueryMembershipMessages(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return restrictToMembership(queryContent(db, viewerID, "messages")).Where("messages.author_id IS NOT NULL")
}

func restrictToMembership(query *gorm.DB) *gorm.DB {
	return query.Where(
		"messages.chat_id = membership.chat_id AND messages.sequence_number > membership.joined_sequence_number",
	)
}
