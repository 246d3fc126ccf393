package consent_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func listGrantedKinds(t *testing.T, member apptest.Member) (kinds []openapi.ConsentKind) {
	for _, consent := range apptest.ListAll[openapi.Consent](t, member.Client, "/me/consents") {
		if consent.Granted {
			kinds = append(kinds, consent.Kind)
		}
	}
	return kinds
}

func TestNothingIsGrantedByDefault(t *testing.T) {
	assert.Empty(t, listGrantedKinds(t, apptest.NewServer(t).CreateMember(t)))
}

func TestWithdrawalAffectsOnlyItsKind(t *testing.T) {
	member := apptest.NewServer(t).CreateMember(t)
	member.SetConsent(t, openapi.ConsentKindJournal, true)
	member.SetConsent(t, openapi.ConsentKindPush, true)

	member.SetConsent(t, openapi.ConsentKindPush, false)

	assert.Equal(t, []openapi.ConsentKind{openapi.ConsentKindJournal}, listGrantedKinds(t, member))
}
