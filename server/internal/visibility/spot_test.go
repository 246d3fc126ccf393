package visibility_test

import (
	"net/http"
	"testing"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

const countryMarkersPath = "/map/markers?south=47&west=5&north=56&east=16&zoom=5"

var spotSurfaces = []surface{
	{"spot", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		return f.probeRead(t, "/spots/"+spot.ID.String(), spot.Name)
	}},
	{"spot list", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/spots", f.owner.CreateSpot(t).Name)
	}},
	{"spot search", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/spots?query=jetty", f.owner.CreateSpot(t).Name)
	}},
	{"map pin", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, countryMarkersPath, f.owner.CreateSpot(t).Name)
	}},
	{"map cluster", true, func(t *testing.T, f fixture) probe {
		f.owner.CreateSpot(t)
		f.viewer.CreateSpot(t)
		return f.probeRead(t, countryMarkersPath, "spotCount")
	}},
	{"posts at a spot", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/spots/"+f.owner.CreateSpot(t).ID.String()+"/posts", "items")
	}},
	{"spot of another member's post", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		post := f.owner.CreateBuddy(t).CreatePost(t, apptest.WithSpot(spot.ID))
		return f.probeRead(t, "/posts/"+post.ID.String(), spot.Name)
	}},
	{"spot card in a chat", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		return f.probeRead(t, f.shareCard(t, openapi.ContentKindSpot, spot.ID)+"/messages", spot.Name)
	}},
	{"spot card in a chat preview", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		f.shareCard(t, openapi.ContentKindSpot, spot.ID)
		return f.probeRead(t, "/chats", spot.Name)
	}},
	{"spot card in a chat catch-up", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		return f.probeRead(t, f.shareCard(t, openapi.ContentKindSpot, spot.ID)+"/changes?after=0", spot.Name)
	}},
	{"spot shared into a story for all members", true, func(t *testing.T, f fixture) probe {
		spot := f.owner.CreateSpot(t)
		story := f.owner.CreateBuddy(t).CreateStory(t, apptest.WithSharedRef(openapi.ContentKindSpot, spot.ID))
		return f.probeRead(t, "/stories/"+story.ID.String(), spot.Name)
	}},
	{"sharing a spot into a story", true, func(t *testing.T, f fixture) probe {
		withSpot := apptest.WithSharedRef(openapi.ContentKindSpot, f.owner.CreateSpot(t).ID)
		return func() bool {
			return isGranted(t, f.viewer.Post(t, "/stories", f.viewer.BuildStoryInput(t, withSpot)))
		}
	}},
	{"posting at a spot", true, func(t *testing.T, f fixture) probe {
		withSpot := apptest.WithSpot(f.owner.CreateSpot(t).ID)
		return func() bool {
			return f.viewer.Post(t, "/posts", f.viewer.BuildPostInput(t, withSpot)).Status == http.StatusCreated
		}
	}},
	{"owner's post at a public spot", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, f.postAtPublicSpot(t)+"/posts", f.owner.Handle)
	}},
	{"post count of a public spot", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, f.postAtPublicSpot(t), `"postCount":1`)
	}},
	{"cover of a public spot", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, f.postAtPublicSpot(t), "coverUrl")
	}},
}

// postAtPublicSpot publishes a post for the owner's buddies at a third member's public spot, and returns the spot's path.
func (f fixture) postAtPublicSpot(t *testing.T) string {
	spot := f.third.CreateSpot(t, apptest.WithPublicVisibility)
	f.owner.CreatePost(t, apptest.WithSpot(spot.ID), apptest.WithBuddiesAudience)
	return "/spots/" + spot.ID.String()
}
