package visibility_test

import (
	"net/http"
	"testing"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

// createPostID publishes a post for the owner's buddies, with the owner's handle as its hashtag.
func (f fixture) createPostID(t *testing.T) string {
	return f.owner.CreatePost(t, apptest.WithCaption("#"+f.owner.Handle), apptest.WithBuddiesAudience).ID.String()
}

var postSurfaces = []surface{
	{"post", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/posts/"+f.createPostID(t), f.owner.Handle)
	}},
	{"personalised feed", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/feeds/personalised", f.createPostID(t))
	}},
	{"buddies feed", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/feeds/buddies", f.createPostID(t))
	}},
	{"creators feed", true, func(t *testing.T, f fixture) probe {
		f.viewer.FollowUser(t, f.owner.ID)
		return f.probeRead(t, "/feeds/creators", f.createPostID(t))
	}},
	{"profile posts", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/users/"+f.owner.ID.String()+"/posts", f.createPostID(t))
	}},
	{"hashtag page", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/hashtags/"+f.owner.Handle+"/posts", f.createPostID(t))
	}},
	{"hashtag suggestions", true, func(t *testing.T, f fixture) probe {
		f.createPostID(t)
		return f.probeRead(t, "/hashtags?query="+f.owner.Handle, f.owner.Handle)
	}},
	{"comments of the owner's post", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/posts/"+f.createPostID(t)+"/comments", "items")
	}},
	{"likers of the owner's post", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/posts/"+f.createPostID(t)+"/likes", "items")
	}},
	{"liking", true, func(t *testing.T, f fixture) probe {
		return f.probeWrite(t, http.MethodPut, "/posts/"+f.createPostID(t)+"/like", nil)
	}},
	{"commenting", true, func(t *testing.T, f fixture) probe {
		return f.probeWrite(
			t,
			http.MethodPost,
			"/posts/"+f.createPostID(t)+"/comments",
			openapi.CommentInput{ClientID: "c1", Text: "Nice"},
		)
	}},
	{"owner's comment on another post", false, func(t *testing.T, f fixture) probe {
		post := f.third.CreatePost(t)
		return f.probeRead(t, "/posts/"+post.ID.String()+"/comments", f.owner.CreateComment(t, post.ID, "Nice").ID.String())
	}},
	{"owner's like of another post", false, func(t *testing.T, f fixture) probe {
		post := f.third.CreatePost(t)
		f.owner.LikePost(t, post.ID)
		return f.probeRead(t, "/posts/"+post.ID.String()+"/likes", f.owner.Handle)
	}},
}
