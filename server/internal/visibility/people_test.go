package visibility_test

import (
	"net/http"
	"testing"

	"sepal/server/internal/openapi"
)

var peopleSurfaces = []surface{
	{"profile", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/handles/"+f.owner.Handle, f.owner.Handle)
	}},
	{"people search", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/users?query="+f.owner.Handle, f.owner.Handle)
	}},
	{"owner's followers", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/users/"+f.owner.ID.String()+"/followers", "items")
	}},
	{"owner as another member's follower", false, func(t *testing.T, f fixture) probe {
		f.owner.FollowUser(t, f.third.ID)
		return f.probeRead(t, "/users/"+f.third.ID.String()+"/followers", f.owner.Handle)
	}},
	{"owner as another member's followee", false, func(t *testing.T, f fixture) probe {
		f.third.FollowUser(t, f.owner.ID)
		return f.probeRead(t, "/users/"+f.third.ID.String()+"/following", f.owner.Handle)
	}},
	{"buddy list", true, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/me/buddies/accepted", f.owner.Handle)
	}},
	{"incoming buddy requests", false, func(t *testing.T, f fixture) probe {
		f.owner.RemoveBuddy(t, f.viewer.ID)
		f.owner.AddBuddy(t, f.viewer.ID)
		return f.probeRead(t, "/me/buddies/incoming", f.owner.Handle)
	}},
	{"invite", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/invites/"+f.owner.IssueInvite(t).Code, f.owner.Handle)
	}},
	{"redeeming an invite", false, func(t *testing.T, f fixture) probe {
		path := "/invites/" + f.owner.IssueInvite(t).Code + "/redemption"
		return f.probeWrite(t, http.MethodPut, path, openapi.InviteRedemption{Source: openapi.InviteSourceInvite})
	}},
}
