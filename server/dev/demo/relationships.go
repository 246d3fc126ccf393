package demo

import (
	"context"
	"strings"
	"time"

	"sepal/server/internal/model"
)

// relationships lists whom each member follows and asks to be buddies. Requests in both directions are accepted.
var relationships = []struct{ handle, follows, buddyRequests string }{
	{"mira_grows", "jonas aylin clay_and_kiln theo", "jonas aylin lou kim ravi paula"},
	{"jonas", "mira_grows aylin ravi nele clay_and_kiln", "mira_grows aylin theo nele"},
	{"aylin", "mira_grows ravi kim clay_and_kiln", "mira_grows jonas ravi sam_mod clay_and_kiln"},
	{"clay_and_kiln", "mira_grows aylin ravi", "aylin"},
	{"sam_mod", "aylin ravi clay_and_kiln mira_grows", "aylin kim"},
	{"ravi", "aylin mira_grows yusuf", "aylin mira_grows"},
	{"lou", "mira_grows jonas clay_and_kiln", "mira_grows"},
	{"emil", "jonas aylin", ""},
	{"paula", "ravi clay_and_kiln nele", ""},
	{"yusuf", "aylin ravi mira_grows", ""},
	{"kim", "mira_grows aylin sam_mod", "mira_grows sam_mod"},
	{"theo", "mira_grows aylin clay_and_kiln", "mira_grows jonas"},
	{"nele", "mira_grows jonas lou", "mira_grows jonas"},
}

func (s *seeder) seedRelationships(ctx context.Context) error {
	for index, entry := range relationships {
		s.setAge(time.Duration(len(relationships)-index) * day)
		userID := s.userIDs[entry.handle]
		for handle := range strings.FieldsSeq(entry.follows) {
			if _, err := s.Relationships.FollowUser(ctx, userID, s.userIDs[handle]); err != nil {
				return err
			}
		}
		for handle := range strings.FieldsSeq(entry.buddyRequests) {
			if _, err := s.Relationships.AddBuddy(ctx, userID, s.userIDs[handle], model.BuddySourceRequest); err != nil {
				return err
			}
		}
	}
	return nil
}
