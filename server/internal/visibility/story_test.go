package visibility_test

import (
	"net/http"
	"testing"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

// createStoryID publishes a story for the owner's buddies.
func (f fixture) createStoryID(t *testing.T) string {
	return f.owner.CreateStory(t, apptest.WithStoryForBuddies).ID.String()
}

var storySurfaces = []surface{
	{"story", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/stories/"+f.createStoryID(t), f.owner.Handle)
	}},
	{"story rail", true, func(t *testing.T, f fixture) probe {
		f.viewer.FollowUser(t, f.owner.ID)
		f.createStoryID(t)
		return f.probeRead(t, "/stories/rail", f.owner.Handle)
	}},
	{"member's stories", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/users/"+f.owner.ID.String()+"/stories", f.createStoryID(t))
	}},
	{"viewing a story", true, func(t *testing.T, f fixture) probe {
		return f.probeWrite(t, http.MethodPut, "/stories/"+f.createStoryID(t)+"/view", nil)
	}},
	{"hearting a story", true, func(t *testing.T, f fixture) probe {
		return f.probeWrite(t, http.MethodPut, "/stories/"+f.createStoryID(t)+"/heart", nil)
	}},
	{"owner's post shared in a story", true, func(t *testing.T, f fixture) probe {
		post := f.owner.CreatePost(t, apptest.WithBuddiesAudience)
		story := f.owner.CreateBuddy(t).CreateStory(t, apptest.WithSharedRef(openapi.ContentKindPost, post.ID))
		return f.probeRead(t, "/stories/"+story.ID.String(), "preview")
	}},
	{"card of the owner's story", true, func(t *testing.T, f fixture) probe {
		shared := f.owner.CreateStory(t, apptest.WithStoryForBuddies)
		story := f.viewer.CreateStory(t, apptest.WithSharedRef(openapi.ContentKindStory, shared.ID))
		return f.probeRead(t, "/stories/"+story.ID.String(), "imageUrl")
	}},
	{"owner's tag in another story", false, func(t *testing.T, f fixture) probe {
		story := f.third.CreateStory(t, apptest.WithStoryTag(f.owner.ID))
		return f.probeRead(t, "/stories/"+story.ID.String(), f.owner.ID.String())
	}},
	{"owner's view of the viewer's story", false, func(t *testing.T, f fixture) probe {
		path := "/stories/" + f.viewer.CreateStory(t).ID.String()
		f.owner.Put(t, path+"/view", nil).RequireSuccess(t)
		return f.probeRead(t, path+"/viewers", f.owner.Handle)
	}},
}
