package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// StoryOption changes the input of a new story.
type StoryOption func(*openapi.StoryInput)

// WithStoryForBuddies limits a story to the author's buddies.
func WithStoryForBuddies(input *openapi.StoryInput) {
	input.Audience = new(openapi.AudienceBuddies)
}

// WithStoryTag tags a member in the centre of a story.
func WithStoryTag(userID uuid.UUID) StoryOption {
	return func(input *openapi.StoryInput) {
		input.Tags = append(
			input.Tags,
			openapi.StoryTagInput{TargetID: userID, X: 0.5, Y: 0.5, Style: openapi.StoryTagStyleLight},
		)
	}
}

// WithSharedRef makes a story show a card in place of a photo.
func WithSharedRef(kind openapi.ContentKind, id uuid.UUID) StoryOption {
	return func(input *openapi.StoryInput) { input.SharedRef = &openapi.ContentRef{Kind: kind, ID: id} }
}

// BuildStoryInput returns the input of a story, with a newly uploaded image unless it shares a card.
func (m Member) BuildStoryInput(t *testing.T, options ...StoryOption) openapi.StoryInput {
	t.Helper()
	input := openapi.StoryInput{ClientID: uuid.NewString()}
	for _, apply := range options {
		apply(&input)
	}
	if input.SharedRef == nil {
		input.MediaKey = new(m.UploadImage(t).Key)
	}
	return input
}

// CreateStory publishes a story.
func (m Member) CreateStory(t *testing.T, options ...StoryOption) openapi.Story {
	t.Helper()
	return Decode[openapi.Story](t, m.Post(t, "/stories", m.BuildStoryInput(t, options...)))
}

// GetStory returns a story as the member sees it.
func (m Member) GetStory(t *testing.T, storyID uuid.UUID) openapi.Story {
	t.Helper()
	return Decode[openapi.Story](t, m.Get(t, "/stories/"+storyID.String()))
}
