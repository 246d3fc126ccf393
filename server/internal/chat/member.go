package chat

import (
	"bytes"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

const memberColumns = "chat_id, state, is_admin, muted, joined_sequence_number, last_seen_sequence_number, seen_at, "

type memberRow struct {
	person.Row
	ChatID                 uuid.UUID
	State                  model.ChatMemberState
	IsAdmin                bool
	Muted                  bool
	JoinedSequenceNumber   int64
	LastSeenSequenceNumber int64
	SeenAt                 time.Time
}

func (m memberRow) hasAccepted() bool { return m.State == model.ChatMemberAccepted }

func (m memberRow) canSeeChat() bool { return m.hasAccepted() || m.State == model.ChatMemberRequested }

// chatView is a chat as one member sees it. Blocks are symmetric, so others are also those who may see the viewer.
type chatView struct {
	model.Chat
	viewer memberRow
	others []memberRow
}

func (c chatView) listOtherIDs(isIncluded func(memberRow) bool) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, member := range c.others {
		if isIncluded(member) {
			userIDs = append(userIDs, member.UserID)
		}
	}
	return userIDs
}

// listReaderIDs returns who receives the viewer's messages, the viewer included.
func (c chatView) listReaderIDs() []uuid.UUID {
	return append(c.listOtherIDs(memberRow.canSeeChat), c.viewer.UserID)
}

func findChat(db *gorm.DB, viewerID, chatID uuid.UUID) (chatView, error) {
	return loadChatView(db, viewerID, visibility.QueryChat(db, viewerID, chatID))
}

func lockChat(tx *gorm.DB, viewerID, chatID uuid.UUID) (chatView, error) {
	return loadChatView(tx, viewerID, database.LockRows(visibility.QueryChat(tx, viewerID, chatID), "chats"))
}

func loadChatView(db *gorm.DB, viewerID uuid.UUID, query *gorm.DB) (chatView, error) {
	chat, err := database.FindRow[model.Chat](query.Select("chats.*"))
	if err != nil {
		return chatView{}, err
	}
	members, err := listMembers(db, viewerID, chat.ID)
	if err != nil {
		return chatView{}, err
	}
	viewerIndex := slices.IndexFunc(members, func(member memberRow) bool { return member.UserID == viewerID })
	if viewerIndex < 0 {
		// The viewer was removed while the first statement waited for the lock.
		return chatView{}, apperror.ErrNotFound
	}
	viewer := members[viewerIndex]
	return chatView{Chat: chat, viewer: viewer, others: slices.Delete(members, viewerIndex, viewerIndex+1)}, nil
}

// listMembers loads the members that viewerID may see, without their relationship to the viewer.
func listMembers(db *gorm.DB, viewerID, chatID uuid.UUID) ([]memberRow, error) {
	return database.FindRows[memberRow](queryMembers(db, viewerID, chatID).Select(memberColumns + person.SummaryColumns))
}

func queryMembers(db *gorm.DB, viewerID uuid.UUID, chatIDs ...uuid.UUID) *gorm.DB {
	return visibility.QueryUsers(db, viewerID).
		Joins("JOIN chat_members ON chat_members.user_id = users.id").
		Where("chat_members.chat_id = ANY(?)", model.Array[uuid.UUID](chatIDs)).
		Order("chat_members.joined_at, users.id")
}

// listAllMemberIDs includes the members that blocks hide.
func listAllMemberIDs(tx *gorm.DB, chatID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	if err := tx.Table("chat_members").Where("chat_id = ?", chatID).Pluck("user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("select members of chat %s: %w", chatID, err)
	}
	return userIDs, nil
}

// announceChange tells every member that a chat changed.
func announceChange(tx *transaction, chatID uuid.UUID) error {
	userIDs, err := listAllMemberIDs(tx.db, chatID)
	tx.addChangedEvent(chatID, userIDs...)
	return err
}

// buildMember returns the row of someone who joins chat now, and so sees none of its earlier messages.
func (s *Service) buildMember(chat model.Chat, userID uuid.UUID, state model.ChatMemberState) model.ChatMember {
	now := s.clock.Now()
	return model.ChatMember{
		ChatID: chat.ID, UserID: userID, State: state, SeenAt: now, LastActivityAt: now, JoinedAt: now,
		JoinedSequenceNumber: chat.ChangeSequenceNumber, LastSeenSequenceNumber: chat.ChangeSequenceNumber,
	}
}

func insertMembers(tx *gorm.DB, members ...model.ChatMember) error {
	if err := tx.Create(&members).Error; err != nil {
		return fmt.Errorf("insert %d chat members: %w", len(members), err)
	}
	return nil
}

func updateMember(tx *gorm.DB, chatID, userID uuid.UUID, column string, value any) error {
	err := tx.Table("chat_members").Where("chat_id = ? AND user_id = ?", chatID, userID).Update(column, value).Error
	if err != nil {
		return fmt.Errorf("update %s of a member of chat %s: %w", column, chatID, err)
	}
	return nil
}

// sortUniqueIDs orders ids as PostgreSQL does. Taking locks in this order prevents deadlocks.
func sortUniqueIDs(ids ...uuid.UUID) []uuid.UUID {
	return slices.Compact(
		slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }),
	)
}

// subtractIDs returns the distinct ids that are not among excludedIDs, sorted.
func subtractIDs(ids []uuid.UUID, excludedIDs ...uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(sortUniqueIDs(ids...), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}
