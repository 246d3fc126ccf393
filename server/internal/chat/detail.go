package chat

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

const (
	maxUnreadCount       = 100
	maxListedMemberCount = 3
)

type chatRow struct {
	// ChatID has an alias, because the column chat_id belongs to LastMessage.
	ChatID         uuid.UUID `gorm:"column:membership_chat_id"`
	Type           openapi.ChatType
	Name           string
	ImageKey       *string
	State          model.ChatMemberState
	Muted          bool
	LastActivityAt time.Time
	UnreadCount    int
	// LastMessage is zero if the viewer may see no message.
	LastMessage messageRow `gorm:"embedded"`
}

func (r chatRow) Position() pagination.Position {
	return pagination.Position{Time: r.LastActivityAt, ID: r.ChatID}
}

// selectChatRows reads the messages of every row of chats, so limit that query first.
func selectChatRows(db, chats *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	lastMessage := selectMessageRows(visibility.QueryMembershipMessages(db, viewerID)).Order(newestFirst).Limit(1)
	return db.Table("(?) AS membership", chats.Select("membership.*, chats.type, chats.name, chats.image_key")).
		Joins("LEFT JOIN LATERAL (?) AS last_message ON true", lastMessage).
		Select(`membership.chat_id AS membership_chat_id, type, name, image_key, state, muted, last_activity_at,
			CASE WHEN last_message.sequence_number > last_seen_sequence_number
				THEN (SELECT count(*) FROM (?) AS unread) ELSE 0 END AS unread_count, last_message.*`,
			queryUnreadMessages(db, viewerID).Select("1").Limit(maxUnreadCount))
}

// GetChat returns a chat with the members and seen marks that viewerID may see.
func (s *Service) GetChat(ctx context.Context, viewerID, chatID uuid.UUID) (openapi.ChatDetail, error) {
	db := s.db.WithContext(ctx)
	row, err := database.FindRow[chatRow](selectChatRows(db, visibility.QueryChat(db, viewerID, chatID), viewerID))
	if err != nil {
		return openapi.ChatDetail{}, err
	}
	members, err := database.FindRows[memberRow](
		queryMembers(db, viewerID, chatID).Select(memberColumns+person.Columns, person.BindViewer(viewerID)))
	if err != nil {
		return openapi.ChatDetail{}, err
	}
	chats, err := s.presentChats(db, viewerID, members, row)
	if err != nil {
		return openapi.ChatDetail{}, err
	}
	detail := openapi.ChatDetail{
		Chat: chats[0], Members: make([]openapi.ChatMember, len(members)), SeenMarks: presentSeenMarks(viewerID, members),
	}
	for index, member := range members {
		detail.Members[index] = openapi.ChatMember{
			User: member.PresentUser(s.signer), Relationship: member.PresentRelationship(), IsAdmin: member.IsAdmin,
		}
	}
	if !slices.ContainsFunc(members, func(member memberRow) bool { return member.IsAdmin && member.UserID == viewerID }) {
		return detail, nil
	}
	memberIDs, err := listAllMemberIDs(db, chatID)
	detail.HiddenMemberCount = new(max(0, len(memberIDs)-len(members)))
	return detail, err
}

func (s *Service) presentChats(
	db *gorm.DB,
	viewerID uuid.UUID,
	members []memberRow,
	rows ...chatRow,
) ([]openapi.Chat, error) {
	lastMessages, err := s.presentLastMessages(db, viewerID, rows)
	if err != nil {
		return nil, err
	}
	othersByChat := map[uuid.UUID][]memberRow{}
	for _, member := range members {
		if member.UserID != viewerID {
			othersByChat[member.ChatID] = append(othersByChat[member.ChatID], member)
		}
	}
	chats := make([]openapi.Chat, len(rows))
	for index, row := range rows {
		chats[index] = s.presentChat(row, othersByChat[row.ChatID], lastMessages[row.ChatID])
	}
	return chats, nil
}

// presentLastMessages returns the newest visible message of each row, keyed by chat id.
func (s *Service) presentLastMessages(
	db *gorm.DB,
	viewerID uuid.UUID,
	rows []chatRow,
) (map[uuid.UUID]*openapi.Message, error) {
	messageRows := make([]messageRow, 0, len(rows))
	for _, row := range rows {
		if row.LastMessage.ID != uuid.Nil {
			messageRows = append(messageRows, row.LastMessage)
		}
	}
	messages, err := s.presentMessages(db, viewerID, messageRows...)
	messagesByChat := map[uuid.UUID]*openapi.Message{}
	for _, message := range messages {
		messagesByChat[message.ChatID] = &message
	}
	return messagesByChat, err
}

func (s *Service) presentChat(row chatRow, others []memberRow, lastMessage *openapi.Message) openapi.Chat {
	chat := openapi.Chat{
		ID: row.ChatID, Type: row.Type, Name: row.Name, ImageURL: s.signer.SignThumbnailURL(row.ImageKey),
		OtherMembers: []openapi.UserSummary{}, MemberCount: len(others) + 1, LastMessage: lastMessage,
		UnreadCount: row.UnreadCount, Muted: row.Muted, IsRequest: row.State == model.ChatMemberRequested,
		LastActivityAt: row.LastActivityAt,
	}
	for _, member := range others[:min(len(others), maxListedMemberCount)] {
		chat.OtherMembers = append(chat.OtherMembers, member.PresentUser(s.signer))
	}
	if row.Type == openapi.ChatTypeDirect && len(others) == 1 {
		chat.Name, chat.ImageURL = chat.OtherMembers[0].DisplayName, chat.OtherMembers[0].AvatarURL
	}
	return chat
}
