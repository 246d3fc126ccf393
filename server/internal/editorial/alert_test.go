package editorial_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func buildAlertInput() openapi.SafetyAlertInput {
	return openapi.SafetyAlertInput{
		Title:  "Laced flower",
		Body:   "Do not use it.",
		Region: "Köln",
		Reason: apptest.StaffReason,
		Source: openapi.Citation{
			Title: "Laboratory",
			URL:   "https://example.org",
		},
		ExpiresAt: apptest.StartTime.Add(time.Hour),
	}
}

func (f fixture) saveAlert(t *testing.T, alertID uuid.UUID, input openapi.SafetyAlertInput) openapi.SafetyAlert {
	t.Helper()
	return apptest.Decode[openapi.SafetyAlert](t, f.moderator.Put(t, "/staff/alerts/"+alertID.String(), input))
}

func (f fixture) listHubAlerts(t *testing.T) []openapi.SafetyAlert {
	t.Helper()
	return apptest.Decode[openapi.KnowledgeHub](t, f.author.Get(t, "/knowledge/hub")).Alerts
}

func TestAlertIsOnTheHubUntilItExpires(t *testing.T) {
	f := newFixture(t)
	alert := f.saveAlert(t, uuid.New(), buildAlertInput())
	assert.Equal(t, []openapi.SafetyAlert{alert}, f.listHubAlerts(t))

	f.Clock.Advance(time.Hour)

	assert.Empty(t, f.listHubAlerts(t))
}

func TestEndedAlertIsListedOnlyForStaff(t *testing.T) {
	f := newFixture(t)
	alert := f.saveAlert(t, uuid.New(), buildAlertInput())

	f.moderator.Post(t, "/staff/alerts/"+alert.ID.String()+"/expire", staffReason).RequireSuccess(t)

	assert.Empty(t, f.listHubAlerts(t))
	assert.Len(t, apptest.ListAll[openapi.SafetyAlert](t, f.moderator.Client, "/staff/alerts?query=koln"), 1)
}

func TestEditedAlertKeepsItsPublicationTime(t *testing.T) {
	f := newFixture(t)
	input := buildAlertInput()
	expected := f.saveAlert(t, uuid.New(), input)
	f.Clock.Advance(time.Minute)

	input.Region, expected.Region = "Bonn", "Bonn"

	assert.Equal(t, expected, f.saveAlert(t, expected.ID, input))
}

func TestAlertNeedsRegionSourceAndFutureExpiry(t *testing.T) {
	input := buildAlertInput()
	input.Region, input.Source.URL, input.ExpiresAt = " ", "http://example.org", apptest.StartTime

	response := newFixture(t).moderator.Put(t, "/staff/alerts/"+uuid.NewString(), input)

	assert.Equal(t, []string{"expiresAt", "region", "source.url"}, listInvalidFields(t, response))
}
