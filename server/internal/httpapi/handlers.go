package httpapi

import "sepal/server/internal/openapi"

// Handlers implements the generated server interface with one embedded type per feature.
type Handlers struct {
	unimplementedHandlers
	AccountHandlers
	AuditHandlers
	AuthHandlers
	ChatHandlers
	CommentHandlers
	ConsentHandlers
	EditorialHandlers
	HealthHandlers
	InviteHandlers
	JournalHandlers
	KnowledgeHandlers
	MediaHandlers
	ModerationHandlers
	NotificationHandlers
	OperatorHandlers
	PeopleHandlers
	PostHandlers
	ProductHandlers
	ProfileHandlers
	QuizHandlers
	RelationshipHandlers
	SpotHandlers
	StoryHandlers
	WritingHandlers
}

// unimplementedHandlers lets the contract compile ahead of its handlers. Its operations answer 500.
type unimplementedHandlers struct{ openapi.StrictServerInterface }
