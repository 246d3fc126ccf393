package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	password = "sepal-demo"
	day      = 24 * time.Hour
)

type member struct {
	handle, displayName string
	role                openapi.Role
	interests           string
	avatar, cover       string
	bio                 string
}

var members = []member{
	{
		"mira_grows",
		"Mira Albrecht",
		openapi.RoleMember,
		"growing cooking terpenes outdoors",
		"lavender-bee.jpg",
		"green-hills.jpg",
		"Three plants, one balcony, too many recipes.",
	},
	{
		"jonas",
		"Jonas Reuter",
		openapi.RoleMember,
		"outdoors cooking city",
		"mountain-lake.jpg",
		"forest-fog.jpg",
		"Up early, out often. Usually carrying a thermos.",
	},
	{
		"aylin",
		"Aylin Demir",
		openapi.RoleAuthor,
		"cooking terpenes growing science",
		"citrus-slices.jpg",
		"kitchen-herbs.jpg",
		"I write about what things smell of, and why.",
	},
	{
		"clay_and_kiln",
		"Clay & Kiln",
		openapi.RoleBrand,
		"growing cooking wellbeing",
		"succulent-on-table.jpg",
		"garden-shop-front.jpg",
		"Pots, herb kits and notebooks from a small workshop in Leipzig.",
	},
	{
		"sam_mod",
		"Sam Okafor",
		openapi.RoleModerator,
		"law safety science",
		"open-book.jpg",
		"",
		"Keeping this place kind. Ask me about the rules.",
	},
	{
		"theo",
		"Theo Lindner",
		openapi.RoleMember,
		"growing hemp law",
		"pine-cones.jpg",
		"hemp-field.jpg",
		"First grow, many questions.",
	},
	{
		"nele",
		"Nele Brandt",
		openapi.RoleMember,
		"wellbeing outdoors city",
		"red-maple-leaf.jpg",
		"park-promenade-autumn.jpg",
		"Long walks and short lists.",
	},
	{
		"ravi",
		"Ravi Menon",
		openapi.RoleAuthor,
		"cooking terpenes hemp",
		"spices-dried-flowers.jpg",
		"",
		"Hemp seeds go in everything. I can prove it.",
	},
	{
		"lou",
		"Lou Fischer",
		openapi.RoleMember,
		"growing outdoors wellbeing",
		"beach-stones-sunset.jpg",
		"",
		"By the sea whenever possible.",
	},
	{
		"kim",
		"Kim Vogel",
		openapi.RoleMember,
		"growing safety science",
		"forest-bluebells.jpg",
		"",
		"Lab tech by day. Reads the footnotes.",
	},
	{"emil", "Emil Sandmann", openapi.RoleMember, "city law cooking", "night-road.jpg", "", "Night owl from Hamburg."},
	{
		"paula",
		"Paula Wiśniewska",
		openapi.RoleMember,
		"hemp wellbeing terpenes",
		"dandelions-evening.jpg",
		"",
		"Weaver. Hemp, linen and a lot of tea.",
	},
	{
		"yusuf",
		"Yusuf Kaya",
		openapi.RoleMember,
		"cooking terpenes outdoors",
		"hop-cones.jpg",
		"",
		"Home brewer, here for the aromas.",
	},
	{"charlotte_v_w", "Charlotte von Weidenfeld-Hohenstein", openapi.RoleMember, "law science growing", "", "", ""},
}

// Login is a demo account.
type Login struct {
	Role        openapi.Role `json:"role"`
	Handle      string       `json:"handle"`
	DisplayName string       `json:"displayName"`
	Email       string       `json:"email"`
	Password    string       `json:"password"`
}

// ListLogins returns the first demo account of each role.
func ListLogins() []Login {
	var logins []Login
	for _, member := range members {
		if !slices.ContainsFunc(logins, func(login Login) bool { return login.Role == member.role }) {
			logins = append(logins, Login{member.role, member.handle, member.displayName, member.buildEmail(), password})
		}
	}
	return logins
}

func (m member) buildEmail() string { return m.handle + "@sepal.example" }

func (s *seeder) seedMembers(context.Context) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash demo password: %w", err)
	}
	s.setAge(90 * day)
	for _, member := range members {
		user := model.User{
			ID: model.NewID(), Email: new(member.buildEmail()), EmailVerified: true, PasswordHash: new(string(passwordHash)),
			BirthDate: time.Date(1992, time.May, 17, 0, 0, 0, 0, time.UTC), Handle: &member.handle,
			DisplayName: member.displayName, Bio: member.bio, Interests: strings.Fields(member.interests), Role: member.role,
			OnboardingStep: openapi.OnboardingStepDone, RulesAcceptedAt: s.clock.Now(), CreatedAt: s.clock.Now(),
		}
		if err := s.db.Create(&user).Error; err != nil {
			return fmt.Errorf("insert member %s: %w", member.handle, err)
		}
		s.userIDs[member.handle] = user.ID
	}
	return nil
}

func (s *seeder) seedProfilePictures(ctx context.Context) (err error) {
	for _, member := range members {
		var avatarKey, coverKey string
		if member.avatar != "" {
			if avatarKey, err = s.uploadFile(ctx, member.handle, member.avatar); err != nil {
				return err
			}
		}
		if member.cover != "" {
			if coverKey, err = s.uploadFile(ctx, member.handle, member.cover); err != nil {
				return err
			}
		}
		update := openapi.ProfileUpdate{AvatarKey: &avatarKey, CoverKey: &coverKey}
		if _, err := s.Profiles.UpdateProfile(ctx, s.userIDs[member.handle], update); err != nil {
			return fmt.Errorf("set pictures of %s: %w", member.handle, err)
		}
	}
	return nil
}
