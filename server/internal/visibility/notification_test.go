package visibility_test

import (
	"testing"

	"sepal/server/dev/apptest"
)

var notificationSurfaces = []surface{
	{name: "follow notification", arrange: func(t *testing.T, f fixture) probe {
		f.owner.FollowUser(t, f.viewer.ID)
		return f.probeRead(t, "/notifications", f.owner.Handle)
	}},
	{name: "merged like notification", arrange: func(t *testing.T, f fixture) probe {
		post := f.viewer.CreatePost(t)
		f.third.LikePost(t, post.ID)
		f.owner.LikePost(t, post.ID)
		return f.probeRead(t, "/notifications?topic=likes", f.owner.Handle)
	}},
	{name: "comment notification", arrange: func(t *testing.T, f fixture) probe {
		comment := f.owner.CreateComment(t, f.viewer.CreatePost(t).ID, "Nice light")
		return f.probeRead(t, "/notifications", comment.Text)
	}},
	{name: "story tag notification", isForBuddies: true, arrange: func(t *testing.T, f fixture) probe {
		story := f.owner.CreateStory(t, apptest.WithStoryForBuddies, apptest.WithStoryTag(f.viewer.ID))
		return f.probeRead(t, "/notifications", story.ID.String())
	}},
	{name: "third member's tag under a post", isForBuddies: true, arrange: func(t *testing.T, f fixture) probe {
		post := f.owner.CreatePost(t, apptest.WithBuddiesAudience)
		f.owner.CreateBuddy(t).CreateComment(t, post.ID, "@"+f.viewer.Handle)
		return f.probeRead(t, "/notifications", post.ID.String())
	}},
}
