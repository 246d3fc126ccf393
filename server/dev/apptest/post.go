package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// PostOption changes the input of a new post.
type PostOption func(*openapi.PostInput)

// WithCaption sets a post's caption.
func WithCaption(caption string) PostOption {
	return func(input *openapi.PostInput) { input.Caption = &caption }
}

// WithBuddiesAudience limits a post to the author's buddies.
func WithBuddiesAudience(input *openapi.PostInput) {
	input.Audience = new(openapi.AudienceBuddies)
}

// BuildPostInput uploads one image and returns the input of a post that shows it.
func (m Member) BuildPostInput(t *testing.T, options ...PostOption) openapi.PostInput {
	t.Helper()
	input := openapi.PostInput{ClientID: uuid.NewString(), Media: []openapi.MediaInput{{Key: m.UploadImage(t).Key}}}
	for _, apply := range options {
		apply(&input)
	}
	return input
}

// CreatePost publishes a post with one image.
func (m Member) CreatePost(t *testing.T, options ...PostOption) openapi.Post {
	t.Helper()
	return Decode[openapi.Post](t, m.Post(t, "/posts", m.BuildPostInput(t, options...)))
}

// GetPost returns a post as the member sees it.
func (m Member) GetPost(t *testing.T, postID uuid.UUID) openapi.Post {
	t.Helper()
	return Decode[openapi.Post](t, m.Get(t, "/posts/"+postID.String()))
}

// ListFeedPosts returns every post of a feed.
func (m Member) ListFeedPosts(t *testing.T, feed openapi.Feed) []openapi.Post {
	t.Helper()
	return ListAll[openapi.Post](t, m.Client, "/feeds/"+string(feed))
}

// LikePost likes a post.
func (m Member) LikePost(t *testing.T, postID uuid.UUID) openapi.LikeState {
	t.Helper()
	return Decode[openapi.LikeState](t, m.Put(t, "/posts/"+postID.String()+"/like", nil))
}

// CreateComment comments on a post.
func (m Member) CreateComment(t *testing.T, postID uuid.UUID, text string) openapi.Comment {
	t.Helper()
	input := openapi.CommentInput{ClientID: uuid.NewString(), Text: text}
	return Decode[openapi.Comment](t, m.Post(t, "/posts/"+postID.String()+"/comments", input))
}

// ListComments returns every comment of a post that the member sees.
func (m Member) ListComments(t *testing.T, postID uuid.UUID) []openapi.Comment {
	t.Helper()
	return ListAll[openapi.Comment](t, m.Client, "/posts/"+postID.String()+"/comments")
}
