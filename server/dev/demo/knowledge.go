package demo

import (
	"context"
	"time"

	"sepal/server/internal/editorial"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var demoWorks = []struct {
	status    openapi.WorkStatus
	kind      openapi.WorkKind
	age       time.Duration
	coverName string
	content   openapi.WorkContent
}{
	{openapi.WorkStatusReturned, openapi.WorkKindArticle, 50 * time.Hour, "hop-cones.jpg", openapi.WorkContent{
		Title: "Why hops smell so familiar", Section: new(openapi.ArticleSectionBasics),
		Summary: "A walk past a hop garden, and the terpenes that it shares with cannabis.",
		Body: "Last September I cycled past a hop garden and turned my head twice.\n\n## Two shared notes\n\n" +
			"Hops contain **myrcene**, which smells of earth and ripe fruit, and **humulene**, which is dry and woody. " +
			"Cannabis has both.\n\n## Try it\n\nRub a dried hop cone between your palms, then smell a slice of mango.",
	}},
	{openapi.WorkStatusReview, openapi.WorkKindRecipe, 5 * time.Hour, "kitchen-herbs.jpg", openapi.WorkContent{
		Title: "Rosemary and lemon salt", Summary: "Pinene and limonene in a jar, for potatoes and bread. Free of THC.",
		Body: "It keeps for a month in a closed jar.", TotalMinutes: new(45), Servings: new(20),
		Ingredients: &[]openapi.Ingredient{
			{
				Amount: "100 g",
				Name:   "Coarse sea salt",
			},
			{Amount: "3 sprigs", Name: "Rosemary"},
			{Amount: "1", Name: "Unwaxed lemon"},
		},
		Steps: &[]openapi.RecipeStep{
			{Text: "Chop the rosemary needles, grate the lemon zest and rub both into the salt."},
			{Text: "Spread on a tray and dry in the oven at 80 °C.", TimerSeconds: new(1800)},
			{Text: "Let it cool, crumble it and fill it into a jar."},
		},
	}},
	{
		openapi.WorkStatusDraft,
		openapi.WorkKindArticle,
		time.Hour,
		"lavender-bee.jpg",
		openapi.WorkContent{
			Title:   "A balcony for your nose",
			Section: new(openapi.ArticleSectionBasics),
			Body:    "Three pots are enough to learn half of the aroma wheel.\n\n## What to plant\n\n- Lavender, for linalool\n- Rosemary, for pinene",
		},
	},
}

func (s *seeder) seedKnowledge(ctx context.Context) error {
	s.setAge(72 * time.Hour)
	if err := s.ImportContent(ctx); err != nil {
		return err
	}
	s.setAge(20 * time.Hour)
	articleID, err := editorial.FindImportedWorkID(s.db, "three-plants-at-home")
	if err != nil {
		return err
	}
	if err := s.Knowledge.AddBookmark(ctx, s.userIDs["mira_grows"], openapi.WorkKindArticle, *articleID); err != nil {
		return err
	}
	_, err = s.Editorial.SaveAlert(ctx, s.userIDs["sam_mod"], model.NewID(), openapi.SafetyAlertInput{
		Title: "Example alert: laced flower", Region: "Musterstadt (fictional)",
		Body:      "This warning is made up for the demo. A real one says what a laboratory found, where, and what to do.",
		Source:    openapi.Citation{Title: "Example laboratory", URL: "https://example.org/"},
		ExpiresAt: s.startedAt.AddDate(0, 1, 0), Reason: "Shows how an alert looks.",
	})
	return err
}

func (s *seeder) seedWriting(ctx context.Context) error {
	for _, demoWork := range demoWorks {
		s.setAge(demoWork.age)
		cover, err := s.uploadItem(ctx, "aylin", demoWork.coverName)
		if err != nil {
			return err
		}
		input := openapi.WorkCreation{ClientID: string(demoWork.status), Kind: demoWork.kind, Content: demoWork.content}
		input.Content.Cover = &cover
		if err := s.createWork(ctx, input, demoWork.status); err != nil {
			return err
		}
	}
	return nil
}

// createWork takes a new work by aylin as far as status.
func (s *seeder) createWork(ctx context.Context, input openapi.WorkCreation, status openapi.WorkStatus) error {
	work, err := s.Editorial.CreateOwnWork(ctx, s.userIDs["aylin"], input)
	if err != nil || work.Status == status {
		return err
	}
	work, err = s.Editorial.SubmitOwnWork(ctx, s.userIDs["aylin"], work.ID)
	if err != nil || work.Status == status {
		return err
	}
	_, err = s.Editorial.ReturnWork(ctx, s.userIDs["sam_mod"], work.ID, openapi.WorkDecision{
		Version: work.Version, Reason: "A lovely opening. Could you add a source for the two terpenes?",
	})
	return err
}
