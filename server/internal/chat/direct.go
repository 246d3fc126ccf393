package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

var errNotOneMember = apperror.NewInvalidField("memberIds", "Choose one other person.")

// CreateChat opens the direct chat with one member, or creates a group.
// A repeated pair or input.ClientID returns the stored chat.
func (s *Service) CreateChat(ctx context.Context, viewerID uuid.UUID, input openapi.ChatInput) (openapi.Chat, error) {
	input.MemberIds = subtractIDs(input.MemberIds, viewerID)
	var chatID uuid.UUID
	err := s.runTransaction(ctx, func(tx *transaction) (err error) {
		switch {
		case input.Type == openapi.ChatTypeGroup:
			chatID, err = s.createGroup(tx, viewerID, input)
		case len(input.MemberIds) == 1:
			chatID, err = s.openDirectChat(tx.db, viewerID, input.MemberIds[0])
		default:
			err = errNotOneMember
		}
		return err
	})
	if err != nil {
		return openapi.Chat{}, err
	}
	detail, err := s.GetChat(ctx, viewerID, chatID)
	return detail.Chat, err
}

// openDirectChat returns the pair's chat, created if need be, and makes it visible to viewerID.
func (s *Service) openDirectChat(tx *gorm.DB, viewerID, peerID uuid.UUID) (uuid.UUID, error) {
	if err := database.RequireRow(visibility.QueryUsers(tx, viewerID).Where("users.id = ?", peerID)); err != nil {
		return uuid.Nil, err
	}
	pair := sortUniqueIDs(viewerID, peerID)
	chat := model.Chat{
		ID:           model.NewID(),
		Type:         openapi.ChatTypeDirect,
		FirstUserID:  &pair[0],
		SecondUserID: &pair[1],
		CreatedAt:    s.clock.Now(),
	}
	isNew, err := database.InsertOnce(tx, &chat)
	if err != nil {
		return uuid.Nil, err
	}
	if isNew {
		return chat.ID, insertMembers(tx,
			s.buildMember(chat, viewerID, model.ChatMemberAccepted), s.buildMember(chat, peerID, model.ChatMemberPending))
	}
	stored := tx.Where("first_user_id = ? AND second_user_id = ?", pair[0], pair[1])
	if chat, err = database.FindRow[model.Chat](database.LockRows(stored, "chats")); err != nil {
		return uuid.Nil, err
	}
	return chat.ID, updateMember(tx, chat.ID, viewerID, "state",
		gorm.Expr("CASE state WHEN 'pending' THEN 'accepted' WHEN 'declined' THEN 'requested' ELSE state END"))
}

// AcceptRequest turns a request into an ordinary chat. It does nothing to one that is accepted.
func (s *Service) AcceptRequest(ctx context.Context, viewerID, chatID uuid.UUID) error {
	return s.changeChat(ctx, viewerID, chatID, acceptRequest)
}

func acceptRequest(tx *transaction, chat chatView) error {
	if chat.viewer.hasAccepted() {
		return nil
	}
	tx.addChangedEvent(chat.ID, chat.listReaderIDs()...)
	return updateMember(tx.db, chat.ID, chat.viewer.UserID, "state", model.ChatMemberAccepted)
}

// DeclineRequest hides a request, and its later messages, from viewerID without telling the sender.
func (s *Service) DeclineRequest(ctx context.Context, viewerID, chatID uuid.UUID) error {
	return s.changeChat(ctx, viewerID, chatID, func(tx *transaction, chat chatView) error {
		if chat.viewer.hasAccepted() {
			return apperror.ErrNotFound
		}
		tx.addChangedEvent(chatID, viewerID)
		return updateMember(tx.db, chatID, viewerID, "state", model.ChatMemberDeclined)
	})
}

// admitMessage decides how the message of senderID reaches a peer who has not accepted the chat, and stores that in peer.
func admitMessage(tx *gorm.DB, senderID uuid.UUID, peer *memberRow) error {
	sender, err := database.FindRow[person.Row](
		tx.Table("users").Select(person.Columns, person.BindViewer(peer.UserID)).Where("users.id = ?", senderID))
	switch {
	case err != nil:
		return err
	case sender.Following || sender.BuddyState == openapi.BuddyStateAccepted:
		peer.State = model.ChatMemberAccepted
	case peer.State == model.ChatMemberPending:
		peer.State = model.ChatMemberRequested
	}
	return updateMember(tx, peer.ChatID, peer.UserID, "state", peer.State)
}
