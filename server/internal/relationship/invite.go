package relationship

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
	"sepal/server/internal/profile"
	"sepal/server/internal/visibility"
)

const (
	inviteCodeBytes = 16
	inviteLifetime  = 168 * time.Hour
	// A code with less time left is not handed out again, so that a shared link does not expire before it is read.
	minRemainingLifetime = 24 * time.Hour
)

var (
	errOwnInvite     = apperror.New(apperror.Invalid, "invite_own", "That’s your own code.")
	errExpiredInvite = apperror.New(apperror.Invalid, "invite_expired", "This invitation has expired.")
	errUnknownInvite = apperror.New(apperror.NotFound, "invite_unknown", "We don’t know this code.")
)

// InviteService issues and redeems the codes in QR codes and invite links.
type InviteService struct {
	db            *gorm.DB
	relationships *Service
	signer        *media.Signer
	linkPrefix    string
}

// NewInviteService returns an InviteService whose links start with publicURL.
func NewInviteService(db *gorm.DB, relationships *Service, signer *media.Signer, publicURL string) *InviteService {
	return &InviteService{
		db:            db,
		relationships: relationships,
		signer:        signer,
		linkPrefix:    strings.TrimRight(publicURL, "/") + "/invite/",
	}
}

// IssueInvite returns the current code of ownerID, and creates one if none has minRemainingLifetime left.
func (s *InviteService) IssueInvite(ctx context.Context, ownerID uuid.UUID) (openapi.Invite, error) {
	var invite model.Invite
	now := s.relationships.clock.Now()
	_, err := profile.ChangeAccount(s.db.WithContext(ctx), ownerID, func(tx *gorm.DB, _ *model.User) (err error) {
		invite, err = database.FindRow[model.Invite](queryInvitesValidAt(tx, ownerID, now.Add(minRemainingLifetime)))
		if !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		invite = model.Invite{Code: generateInviteCode(), OwnerID: ownerID, ExpiresAt: now.Add(inviteLifetime)}
		return tx.Create(&invite).Error
	})
	if err != nil {
		return openapi.Invite{}, fmt.Errorf("issue invite: %w", err)
	}
	return openapi.Invite{
		Code:      invite.Code,
		URL:       s.linkPrefix + invite.Code,
		ExpiresAt: invite.ExpiresAt,
		Uses:      invite.Uses,
	}, nil
}

// RevokeInvites makes every code of ownerID expire now. Requests made with them stay.
func (s *InviteService) RevokeInvites(ctx context.Context, ownerID uuid.UUID) error {
	now := s.relationships.clock.Now()
	if err := queryInvitesValidAt(s.db.WithContext(ctx), ownerID, now).Update("expires_at", now).Error; err != nil {
		return fmt.Errorf("revoke invites: %w", err)
	}
	return nil
}

// GetInviteOwner returns the owner of a code that viewerID can redeem.
func (s *InviteService) GetInviteOwner(ctx context.Context, viewerID uuid.UUID, code string) (openapi.Person, error) {
	invite, err := s.findRedeemableInvite(ctx, viewerID, code)
	return invite.PresentPerson(s.signer), err
}

// RedeemInvite sends a buddy request to the owner of code, or accepts the owner's request. A repeat changes nothing.
func (s *InviteService) RedeemInvite(
	ctx context.Context,
	viewerID uuid.UUID,
	code string,
	source model.BuddySource,
) (openapi.Relationship, error) {
	invite, err := s.findRedeemableInvite(ctx, viewerID, code)
	if err != nil {
		return openapi.Relationship{}, err
	}
	return s.relationships.changeRelationship(ctx, viewerID, invite.UserID, func(tx *gorm.DB) error {
		isChanged, err := s.relationships.requestOrAccept(tx, viewerID, invite.UserID, source)
		if err != nil || !isChanged {
			return err
		}
		if err := tx.Exec("UPDATE invites SET uses = uses + 1 WHERE code = ?", invite.Code).Error; err != nil {
			return fmt.Errorf("increment uses of invite: %w", err)
		}
		return nil
	})
}

type inviteRow struct {
	person.Row
	Code      string
	ExpiresAt time.Time
}

// findRedeemableInvite applies visibility before any other check, so that a hidden member's code is only ever unknown.
func (s *InviteService) findRedeemableInvite(ctx context.Context, viewerID uuid.UUID, code string) (inviteRow, error) {
	invite, err := database.FindRow[inviteRow](visibility.QueryUsers(s.db.WithContext(ctx), viewerID).
		Joins("JOIN invites ON invites.owner_id = users.id").
		Select(person.Columns+", invites.code, invites.expires_at", person.BindViewer(viewerID)).
		Where("invites.code = ?", strings.ToLower(code)))
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return inviteRow{}, errUnknownInvite
	case err != nil:
		return inviteRow{}, err
	case invite.UserID == viewerID:
		return inviteRow{}, errOwnInvite
	case !invite.ExpiresAt.After(s.relationships.clock.Now()):
		return inviteRow{}, errExpiredInvite
	}
	return invite, nil
}

func queryInvitesValidAt(db *gorm.DB, ownerID uuid.UUID, instant time.Time) *gorm.DB {
	return db.Table("invites").Where("owner_id = ? AND expires_at > ?", ownerID, instant)
}

func generateInviteCode() string {
	randomBytes := make([]byte, inviteCodeBytes)
	rand.Read(randomBytes)
	return hex.EncodeToString(randomBytes)
}
