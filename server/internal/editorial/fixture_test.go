package editorial_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

var staffReason = openapi.StaffReason{Reason: apptest.StaffReason}

type fixture struct {
	*apptest.Server
	author, moderator apptest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{Server: apptest.NewServer(t)}
	f.author = f.CreateMember(t, apptest.WithRole(openapi.RoleAuthor))
	f.moderator = f.CreateMember(t, apptest.WithRole(openapi.RoleModerator))
	return f
}

func buildOwnPath(work openapi.Work) string { return "/writing/" + work.ID.String() }

func buildStaffPath(work openapi.Work) string { return "/staff/works/" + work.ID.String() }

func buildDecision(work openapi.Work) openapi.WorkDecision {
	return openapi.WorkDecision{Version: work.Version, Reason: apptest.StaffReason}
}

func (f fixture) createDraft(t *testing.T) openapi.Work {
	t.Helper()
	return f.author.CreateDraft(t, apptest.BuildArticleContent("Original"))
}

func (f fixture) createSubmission(t *testing.T) openapi.Work {
	t.Helper()
	return f.author.SubmitWork(t, f.createDraft(t))
}

func (f fixture) createPublishedWork(t *testing.T) openapi.Work {
	t.Helper()
	return f.moderator.PublishWork(t, f.createSubmission(t))
}

// saveTitle sends the author's edit, based on the version of work.
func (f fixture) saveTitle(t *testing.T, work openapi.Work, title string) apptest.Response {
	t.Helper()
	work.Content.Title = title
	return f.author.Put(t, buildOwnPath(work), openapi.WorkUpdate{BaseVersion: &work.Version, Content: work.Content})
}

func (f fixture) saveTitleAsStaff(t *testing.T, work openapi.Work, title string) apptest.Response {
	t.Helper()
	work.Content.Title = title
	update := openapi.StaffWorkUpdate{BaseVersion: work.Version, Content: work.Content, Reason: apptest.StaffReason}
	return f.moderator.Put(t, buildStaffPath(work), update)
}

func decodeWork(t *testing.T, response apptest.Response) openapi.Work {
	t.Helper()
	return apptest.Decode[openapi.Work](t, response)
}

func listWorkIDs(t *testing.T, member apptest.Member, path string) (workIDs []uuid.UUID) {
	t.Helper()
	for _, work := range apptest.ListAll[openapi.Work](t, member.Client, path) {
		workIDs = append(workIDs, work.ID)
	}
	return workIDs
}

func listInvalidFields(t *testing.T, response apptest.Response) []string {
	t.Helper()
	return slices.Sorted(maps.Keys(response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields))
}

func getConflictCode(t *testing.T, response apptest.Response) string {
	t.Helper()
	return response.RequireRefusal(t, http.StatusConflict).Code
}
