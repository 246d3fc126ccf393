package app

import (
	"sepal/server/internal/account"
	"sepal/server/internal/audit"
	"sepal/server/internal/auth"
	"sepal/server/internal/chat"
	"sepal/server/internal/clock"
	"sepal/server/internal/comment"
	"sepal/server/internal/config"
	"sepal/server/internal/consent"
	"sepal/server/internal/contentref"
	"sepal/server/internal/editorial"
	"sepal/server/internal/httpapi"
	"sepal/server/internal/jobs"
	"sepal/server/internal/journal"
	"sepal/server/internal/knowledge"
	"sepal/server/internal/media"
	"sepal/server/internal/moderation"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/post"
	"sepal/server/internal/product"
	"sepal/server/internal/profile"
	"sepal/server/internal/quiz"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/realtime"
	"sepal/server/internal/relationship"
	"sepal/server/internal/session"
	"sepal/server/internal/spot"
	"sepal/server/internal/story"
)

// Services holds every service, for the transports and for commands that work without HTTP.
type Services struct {
	Accounts      *account.Service
	Audit         *audit.Service
	Auth          *auth.Service
	Cards         *contentref.Resolver
	Chats         *chat.Service
	Comments      *comment.Service
	Consents      *consent.Service
	Editorial     *editorial.Service
	Invites       *relationship.InviteService
	Jobs          *jobs.Queue
	Journal       *journal.Service
	Knowledge     *knowledge.Service
	Limiter       *ratelimit.Limiter
	Media         *media.Service
	Moderation    *moderation.Service
	Notifications *notification.Service
	Posts         *post.Service
	Products      *product.Service
	Profiles      *profile.Service
	Quiz          *quiz.Service
	Relationships *relationship.Service
	Sessions      *session.Service
	Spots         *spot.Service
	Stories       *story.Service
}

func newServices(settings config.Config, dependencies Dependencies, hub *realtime.Hub) (Services, error) {
	db, logger := dependencies.DB, dependencies.Logger
	clock := clock.New(dependencies.Clock, settings.TimeZone)
	signer := media.NewSigner(clock, settings.SigningSecret)

	var s Services
	s.Jobs = jobs.NewQueue(db, clock, logger)
	s.Limiter = ratelimit.NewLimiter(dependencies.Redis, settings)
	s.Sessions = session.NewService(db, clock, s.Jobs, settings.SigningSecret, hub)
	s.Media = media.NewService(db, clock, s.Jobs, signer, dependencies.Storage)
	s.Cards = contentref.NewResolver(clock, signer, settings.PromotedProductsEnabled)
	s.Notifications = notification.NewService(db, clock, logger, s.Jobs, signer, s.Cards, dependencies.Pusher)
	s.Chats = chat.NewService(db, clock, signer, s.Cards, s.Notifications, hub)
	s.Moderation = moderation.NewService(
		db, clock, s.Jobs, signer, s.Sessions, s.Notifications,
		s.Chats, dependencies.Mailer, settings.PromotedProductsEnabled,
	)
	s.Relationships = relationship.NewService(db, clock, s.Notifications)
	s.Invites = relationship.NewInviteService(db, s.Relationships, signer, settings.PublicURL)
	s.Products = product.NewService(db, clock, signer, s.Moderation, settings.PromotedProductsEnabled)
	s.Posts = post.NewService(db, clock, s.Jobs, signer, s.Notifications, s.Moderation)
	s.Comments = comment.NewService(db, clock, signer, s.Notifications, s.Moderation)
	s.Spots = spot.NewService(db, clock, signer, s.Moderation)
	s.Audit = audit.NewService(db, signer)
	s.Knowledge = knowledge.NewService(db, clock, signer)
	s.Editorial = editorial.NewService(db, clock, signer, s.Knowledge, s.Notifications)
	s.Consents = consent.NewService(db, clock, map[openapi.ConsentKind]consent.Eraser{
		openapi.ConsentKindJournal: journal.EraseJournal,
		openapi.ConsentKindPush:    notification.EraseTokens,
	})
	s.Profiles = profile.NewService(db, signer)
	s.Quiz = quiz.NewService(db, clock, signer, s.Cards)
	s.Stories = story.NewService(db, clock, signer, s.Cards, s.Notifications, s.Chats)
	authService, err := auth.NewService(
		db, clock, s.Jobs, s.Limiter, s.Sessions, signer,
		dependencies.Mailer, dependencies.Google, dependencies.Apple, settings,
	)
	if err != nil {
		return Services{}, err
	}
	s.Auth = authService
	if s.Journal, err = journal.NewService(db, clock, s.Jobs, settings.EncryptionSecret); err != nil {
		return Services{}, err
	}
	s.Accounts = account.NewService(
		db, clock, logger, s.Jobs, dependencies.Mailer, s.Auth,
		s.Chats, s.Journal, s.Media, s.Sessions,
	)
	return s, nil
}

func newHandlers(s Services, operator config.Operator) httpapi.Handlers {
	return httpapi.Handlers{
		AccountHandlers:      httpapi.AccountHandlers{Accounts: s.Accounts},
		AuditHandlers:        httpapi.AuditHandlers{Audit: s.Audit},
		AuthHandlers:         httpapi.AuthHandlers{Auth: s.Auth},
		ChatHandlers:         httpapi.ChatHandlers{Chats: s.Chats},
		CommentHandlers:      httpapi.CommentHandlers{Comments: s.Comments},
		ConsentHandlers:      httpapi.ConsentHandlers{Consents: s.Consents},
		EditorialHandlers:    httpapi.EditorialHandlers{Editorial: s.Editorial},
		InviteHandlers:       httpapi.InviteHandlers{Invites: s.Invites},
		JournalHandlers:      httpapi.JournalHandlers{Journal: s.Journal},
		KnowledgeHandlers:    httpapi.KnowledgeHandlers{Knowledge: s.Knowledge},
		MediaHandlers:        httpapi.MediaHandlers{Media: s.Media},
		ModerationHandlers:   httpapi.ModerationHandlers{Moderation: s.Moderation},
		NotificationHandlers: httpapi.NotificationHandlers{Notifications: s.Notifications},
		OperatorHandlers:     httpapi.OperatorHandlers{Operator: operator},
		PeopleHandlers:       httpapi.PeopleHandlers{Profiles: s.Profiles},
		PostHandlers:         httpapi.PostHandlers{Posts: s.Posts},
		ProductHandlers:      httpapi.ProductHandlers{Products: s.Products},
		ProfileHandlers:      httpapi.ProfileHandlers{Profiles: s.Profiles},
		QuizHandlers:         httpapi.QuizHandlers{Quiz: s.Quiz},
		RelationshipHandlers: httpapi.RelationshipHandlers{Relationships: s.Relationships},
		SpotHandlers:         httpapi.SpotHandlers{Spots: s.Spots, Posts: s.Posts},
		StoryHandlers:        httpapi.StoryHandlers{Stories: s.Stories},
		WritingHandlers:      httpapi.WritingHandlers{Editorial: s.Editorial},
	}
}
