package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/auth"
	"sepal/server/internal/chat"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
)

// unlinkSteps remove what an account contributes to other members' rows, which a cascade would leave wrong.
// They lock posts before users, as a new comment does, and each table in id order, to prevent deadlocks.
var unlinkSteps = []struct{ name, statement string }{
	{"lock posts", `
		SELECT FROM posts
		WHERE id IN (SELECT post_id FROM likes WHERE user_id = @user UNION SELECT post_id FROM comments WHERE author_id = @user)
		ORDER BY id FOR NO KEY UPDATE`},
	{"delete likes", `
		WITH removed AS (DELETE FROM likes WHERE user_id = @user RETURNING post_id)
		UPDATE posts SET like_count = like_count - 1 FROM removed WHERE posts.id = removed.post_id`},
	{"delete comments", `
		WITH removed AS (DELETE FROM comments WHERE author_id = @user RETURNING post_id, status)
		UPDATE posts SET comment_count = comment_count - counted.removed_count
		FROM (SELECT post_id, count(*) AS removed_count FROM removed WHERE status = 'visible' GROUP BY post_id) AS counted
		WHERE posts.id = counted.post_id`},
	{"lock users", `
		SELECT FROM users
		WHERE id IN (
			SELECT CAST(@user AS uuid)
			UNION SELECT followee_id FROM follows WHERE follower_id = @user)
		ORDER BY id FOR NO KEY UPDATE`},
	{"delete follows", `
		WITH removed AS (DELETE FROM follows WHERE follower_id = @user RETURNING followee_id)
		UPDATE users SET follower_count = follower_count - 1 FROM removed WHERE users.id = removed.followee_id`},
	{"delete followers", "DELETE FROM follows WHERE followee_id = @user"},
	{"clear group images", `
		UPDATE chats SET image_key = NULL WHERE image_key IN (SELECT key FROM media WHERE owner_id = @user)`},
}

// DeleteAccount hides the account and all its content, revokes its sessions and starts the purge.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var events chat.PendingEvents
	err := s.sessions.RevokeAllSessions(ctx, userID, func(tx *gorm.DB) (err error) {
		if events, err = s.unlinkAccount(tx, userID); err != nil {
			return err
		}
		return s.markDeleted(tx, userID)
	})
	if err != nil {
		return err
	}
	s.chats.EmitEvents(events)
	return nil
}

// DeleteAccountByEmail is DeleteAccount for the account with the address email.
func (s *Service) DeleteAccountByEmail(ctx context.Context, email string) error {
	user, err := database.FindRow[model.User](auth.QueryUserByEmail(s.db.WithContext(ctx), email))
	if err != nil {
		return err
	}
	return s.DeleteAccount(ctx, user.ID)
}

// unlinkAccount is idempotent. Pass its result to EmitEvents after the commit.
func (s *Service) unlinkAccount(tx *gorm.DB, userID uuid.UUID) (chat.PendingEvents, error) {
	for _, step := range unlinkSteps {
		if err := tx.Exec(step.statement, sql.Named("user", userID)).Error; err != nil {
			return nil, fmt.Errorf("unlink account: %s: %w", step.name, err)
		}
	}
	return s.chats.EraseMember(tx, userID)
}

func (s *Service) markDeleted(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Table("users").Where("id = ? AND deleted_at IS NULL", userID).Update("deleted_at", s.clock.Now())
	if result.Error != nil {
		return fmt.Errorf("mark account as deleted: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil // A concurrent request has already enqueued the job.
	}
	return s.confirmationJob.Enqueue(tx, jobPayload{UserID: userID})
}
