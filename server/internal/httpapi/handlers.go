package httpapi

// Handlers implements the generated server interface with one embedded type per feature.
type Handlers struct {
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
