package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sepal/server/internal/openapi"
)

const (
	journalHandle   = "mira_grows"
	journalDayCount = 42
)

// The other demo logins have no consent, so that they show the consent page.
var moodContributorHandles = strings.Fields("jonas theo nele ravi lou kim emil paula yusuf charlotte_v_w")

type journalProduct struct {
	name   string
	method openapi.JournalMethod
	amount openapi.JournalAmount
	aromas []openapi.AromaSegment
}

var (
	balconyLemon = &journalProduct{
		"Balcony lemon",
		"vaporised",
		openapi.JournalAmount{Value: 0.1, Unit: "g"},
		[]openapi.AromaSegment{"citrus", "pine"},
	}
	autumnJar = &journalProduct{
		"Autumn jar",
		"vaporised",
		openapi.JournalAmount{Value: 0.15, Unit: "g"},
		[]openapi.AromaSegment{"earthy", "spicy"},
	}
	lavenderOil = &journalProduct{
		"CBD oil",
		"oil",
		openapi.JournalAmount{Value: 3, Unit: "drops"},
		[]openapi.AromaSegment{"floral", "herbal"},
	}
	orangePeel = &journalProduct{
		"Orange peel",
		"vaporised",
		openapi.JournalAmount{Value: 2, Unit: "puffs"},
		[]openapi.AromaSegment{"citrus"},
	}
)

var journalEntries = []struct {
	ageInDays, mood int
	note, tags      string
	product         *journalProduct
}{
	{0, 5, "Long walk by the lake, slept well.", "relaxed,outdoors", balconyLemon},
	{
		1,
		4,
		"Pesto night with Jonas and Nele. Laughed until the pasta went cold.",
		"with friends,cooking,relaxed",
		orangePeel,
	},
	{2, 4, "Repotted the basil and read on the balcony.", "relaxed,outdoors", nil},
	{3, 2, "Too late in the evening, and I felt foggy at work. Not on weekdays again.", "tired", autumnJar},
	{5, 4, "Tea, a bath and an early night.", "relaxed,sleep", lavenderOil},
	{6, 5, "First frost in the forest. Everything smelled of pine.", "outdoors,with friends", balconyLemon},
	{8, 3, "An ordinary day. Didn’t feel like anything.", "day off", nil},
	{9, 4, "Sketched next year’s balcony.", "creative,relaxed", orangePeel},
	{11, 1, "Heart racing in a loud room. Went home, and water and quiet helped.", "anxious", autumnJar},
	{12, 3, "Slow morning after yesterday.", "day off,tired", nil},
	{14, 5, "Cooked for eight and nothing burned.", "cooking,with friends", nil},
	{16, 4, "Asleep before the end of the chapter.", "sleep", lavenderOil},
	{19, 3, "Heavy and a bit dull. Fine for a film.", "relaxed", autumnJar},
	{21, 5, "Flea market, then soup by the canal.", "outdoors,with friends", balconyLemon},
	{23, 4, "Wrote two pages without stopping.", "creative", orangePeel},
	{26, 2, "Deadline week. Skipped it, which was right.", "day off,tired", nil},
	{28, 4, "Bread, rain and the radio.", "cooking,relaxed", balconyLemon},
	{31, 3, "Woke up twice.", "sleep", lavenderOil},
	{34, 5, "Opened the first jar from the balcony. Pure lemon.", "relaxed", balconyLemon},
	{37, 4, "Cycled to the lake before sunset.", "outdoors", nil},
	{41, 3, "Starting this to see what actually does me good.", "day off", nil},
}

func (s *seeder) seedJournals(ctx context.Context) error {
	for _, handle := range append([]string{journalHandle}, moodContributorHandles...) {
		for _, kind := range []openapi.ConsentKind{openapi.ConsentKindJournal, openapi.ConsentKindAnonStats} {
			s.setAge(journalDayCount * day)
			if _, err := s.Consents.SetConsent(ctx, s.userIDs[handle], kind, true); err != nil {
				return err
			}
		}
	}
	for _, entry := range journalEntries {
		input := openapi.JournalEntryInput{Mood: entry.mood, Note: &entry.note, Tags: new(strings.Split(entry.tags, ","))}
		if product := entry.product; product != nil {
			input.Product, input.Method, input.Amount, input.Aromas = &product.name, &product.method, &product.amount, &product.aromas
		}
		if err := s.saveJournalEntry(ctx, journalHandle, entry.ageInDays, input); err != nil {
			return err
		}
	}
	return s.seedMoodTotals(ctx)
}

// seedMoodTotals gives each contributor an entry on every second day. Low moods are rare, so some totals are suppressed.
func (s *seeder) seedMoodTotals(ctx context.Context) error {
	weightedMoods := []int{1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5, 5}
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // A fixed seed keeps the demo data reproducible.
	for _, handle := range moodContributorHandles {
		for ageInDays := 2; ageInDays <= journalDayCount; ageInDays += 2 {
			input := openapi.JournalEntryInput{Mood: weightedMoods[random.IntN(len(weightedMoods))]}
			if err := s.saveJournalEntry(ctx, handle, ageInDays, input); err != nil {
				return err
			}
		}
	}
	s.setAge(0)
	return s.Journal.AggregateMoodTotals(ctx)
}

func (s *seeder) saveJournalEntry(
	ctx context.Context,
	handle string,
	ageInDays int,
	input openapi.JournalEntryInput,
) error {
	s.setAge(time.Duration(ageInDays) * day)
	input.Date = types.Date{Time: s.clock.Now()}
	if _, err := s.Journal.SaveEntry(ctx, s.userIDs[handle], uuid.New(), input); err != nil {
		return fmt.Errorf("save journal entry of %s: %w", handle, err)
	}
	return nil
}
