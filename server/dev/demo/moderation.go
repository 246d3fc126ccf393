package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	moderatorHandle = "sam_mod"
	sellerHandle    = "best_deals_24"
)

var moderationTerms = []string{"price list", "dm to order", "zu verkaufen", "discreet shipping", "telegram"}

// reportedItem is a post if it has a file, and otherwise a comment.
type reportedItem struct {
	author, text, file string
	age                time.Duration
	reason             openapi.ReportReason
	// reports holds one "handle" or "handle: note" per reporter.
	reports []string
	// action closes the case with decision as its reason. The author then appeals, unless appeal is empty.
	action           openapi.CaseAction
	decision, appeal string
}

var reportedItems = []reportedItem{
	{
		author: "yusuf", text: "Follow me and I follow back!!! Big giveaway on my page", age: 4 * day,
		reason: openapi.ReportReasonSpam, reports: []string{"kim"},
		action: openapi.CaseActionRemove, decision: "Follow-for-follow and giveaway comments count as spam here.",
		appeal: "It was a joke between friends, there is no giveaway. Could you have another look?",
	},
	{
		author: "paula", text: "Honestly, that soil looks far too wet to me.", age: 3 * day,
		reason: openapi.ReportReasonHarassment, reports: []string{"emil: A bit rude."},
		action: openapi.CaseActionDismiss, decision: "Blunt, but ordinary growing advice.",
	},
	{
		author:  "emil",
		text:    "Nobody asked. Maybe stick to plastic plants, you clearly can’t keep one alive.",
		age:     9 * time.Hour,
		reason:  openapi.ReportReasonHarassment,
		reports: []string{"nele: Third remark like this in a week.", "lou"},
	},
	{author: "theo", text: "My pharmacy has its price list online, which helped me a lot.", age: 6 * time.Hour},
	{
		author:  sellerHandle,
		text:    "Fresh harvest, discreet shipping all over Germany. DM to order.",
		file:    "cannabis-leaves-top-view.jpg",
		age:     3 * time.Hour,
		reason:  openapi.ReportReasonIllegalSale,
		reports: []string{"jonas: Sent me prices too.", "kim", "ravi"},
	},
	{
		author:  "charlotte_v_w",
		text:    "Showing this to my nephew, he’s 15 and already wants a plant of his own.",
		age:     50 * time.Minute,
		reason:  openapi.ReportReasonMinor,
		reports: []string{"aylin: Probably harmless, but it mentions a 15-year-old."},
	},
}

func (s *seeder) seedModeration(ctx context.Context) error {
	s.setAge(20 * day)
	for _, term := range moderationTerms {
		input := openapi.ModerationTermInput{Term: term, Reason: "Common in offers to sell."}
		if _, err := s.Moderation.CreateTerm(ctx, s.userIDs[moderatorHandle], input); err != nil {
			return fmt.Errorf("create term %q: %w", term, err)
		}
	}
	if err := s.createSeller(); err != nil {
		return err
	}
	// The comments stand under an old post, away from the top of the feeds.
	postID, err := s.createPost(
		ctx,
		post{author: "nele", files: "leaf-water-drops.jpg", caption: "Watered. Possibly too well."},
	)
	if err != nil {
		return err
	}
	for _, item := range reportedItems {
		if err := s.seedCase(ctx, item, postID); err != nil {
			return fmt.Errorf("create case about %s: %w", item.author, err)
		}
	}
	return nil
}

func (s *seeder) createSeller() error {
	seller := model.User{
		ID: model.NewID(), Handle: new(sellerHandle), DisplayName: "Best Deals", Role: openapi.RoleMember,
		BirthDate: time.Date(1990, time.March, 3, 0, 0, 0, 0, time.UTC), OnboardingStep: openapi.OnboardingStepDone,
		HiddenFromSuggestions: true, HiddenFromLeaderboard: true, RulesAcceptedAt: s.clock.Now(), CreatedAt: s.clock.Now(),
	}
	s.userIDs[sellerHandle] = seller.ID
	return s.db.Create(&seller).Error
}

func (s *seeder) seedCase(ctx context.Context, item reportedItem, parentID uuid.UUID) error {
	s.setAge(item.age)
	target, err := s.createReportTarget(ctx, item, parentID)
	if err != nil {
		return err
	}
	for _, line := range item.reports {
		s.clock.Advance(12 * time.Minute)
		handle, note, _ := strings.Cut(line, ": ")
		if err := s.Moderation.CreateReport(
			ctx,
			s.userIDs[handle],
			openapi.ReportInput{Target: target, Reason: item.reason, Note: &note},
		); err != nil {
			return err
		}
	}
	if item.action == "" {
		return nil
	}
	return s.closeCase(ctx, item)
}

func (s *seeder) createReportTarget(
	ctx context.Context,
	item reportedItem,
	parentID uuid.UUID,
) (openapi.ReportTarget, error) {
	if item.file != "" {
		postID, err := s.createPost(ctx, post{author: item.author, files: item.file, caption: item.text})
		return openapi.ReportTarget{Kind: openapi.ReportTargetKindPost, ID: postID}, err
	}
	comment, err := s.Comments.CreateComment(
		ctx,
		s.userIDs[item.author],
		parentID,
		openapi.CommentInput{ClientID: uuid.NewString(), Text: item.text},
	)
	return openapi.ReportTarget{Kind: openapi.ReportTargetKindComment, ID: comment.ID}, err
}

func (s *seeder) closeCase(ctx context.Context, item reportedItem) error {
	moderatorID, authorID := s.userIDs[moderatorHandle], s.userIDs[item.author]
	page, err := s.Moderation.ListCases(ctx, moderatorID, openapi.ListCasesParams{AuthorID: &authorID})
	if err != nil {
		return err
	}
	s.clock.Advance(2 * time.Hour)
	detail, err := s.Moderation.DecideCase(
		ctx,
		moderatorID,
		page.Items[0].ID,
		openapi.CaseActionInput{Action: item.action, Reason: item.decision},
	)
	if err != nil || item.appeal == "" {
		return err
	}
	s.clock.Advance(day)
	_, err = s.Moderation.AppealNotice(
		ctx,
		authorID,
		detail.AuthorHistory.Notices[0].ID,
		openapi.AppealInput{Text: item.appeal},
	)
	return err
}
