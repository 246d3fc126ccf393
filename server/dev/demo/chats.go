package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const deletedLine = "(deleted)"

type conversation struct {
	// handles starts with the creator.
	handles          string
	groupName, image string
	// admin takes over a group from its creator.
	admin string
	age   time.Duration
	// unreadCount is the number of last lines that mira_grows has not seen.
	unreadCount int
	// lines have the form "handle: text". The text may be deletedLine, "post/<first file>" or "<kind>/<slug>".
	lines []string
}

var conversations = []conversation{
	{handles: "mira_grows aylin", age: 40 * time.Minute, unreadCount: 2, lines: []string{
		"mira_grows: One of my three smells of lemon peel. Is that normal?",
		"aylin: That lemon smell you asked about? Found it.", "aylin: article/terpenes",
		"mira_grows: Limonene! Thank you.", "aylin: " + deletedLine,
		"mira_grows: post/lake-sunset.mp4", "mira_grows: Saturday at six?",
		"aylin: I’m in. Something to read until then:", "aylin: article/reading-a-label",
	}},
	{
		handles:     "jonas mira_grows theo nele aylin",
		admin:       "mira_grows",
		groupName:   "Balcony club",
		image:       "cannabis-young-plants-pots.jpg",
		age:         2 * time.Hour,
		unreadCount: 5,
		lines: []string{
			"mira_grows: Frost tonight. Bring your pots in!", "nele: Done. The kitchen is a jungle now 🌿",
			"mira_grows: post/cannabis-leaves-top-view.jpg", "nele: She looks so much happier.",
			"jonas: How many are we allowed again?", "aylin: Three for each adult. It’s all in here:",
			"aylin: article/three-plants-at-home", "theo: @mira_grows which soil?",
		},
	},
	{handles: "jonas mira_grows", age: day, lines: []string{
		"jonas: Up for a short walk on Sunday?", "mira_grows: Your last short walk took five hours.",
		"jonas: post/forest-fog.mp4", "jonas: Worth it, though. I’ll bring the thermos.",
	}},
	{
		handles:   "aylin mira_grows ravi jonas",
		groupName: "Sunday kitchen",
		image:     "pizza-basil.jpg",
		age:       2 * day,
		lines: []string{
			"aylin: Round thirteen at mine. Who brings what?", "ravi: recipe/hemp-crust-pizza",
			"jonas: Salad. It’s all I can be trusted with.", "mira_grows: I’ll bring the hemp pesto",
		},
	},
	{handles: "mira_grows nele", age: 3 * day, lines: []string{
		"mira_grows: Which park is that bench in?", "nele: Treptower, right by the water.", "nele: " + deletedLine,
	}},
	{handles: "ravi mira_grows", age: 4 * day, lines: []string{
		"ravi: Any basil left on that balcony?",
		"mira_grows: A whole pot. What’s the plan?",
		"ravi: recipe/hemp-seed-pesto",
	}},
	{handles: "kim mira_grows", age: 5 * day, lines: []string{
		"kim: Found my spare pH meter. Want to borrow it?", "mira_grows: Yes please!",
	}},
	{handles: "lou mira_grows", age: 7 * day, lines: []string{"lou: Hello! Nice to meet you"}},
	{handles: "theo mira_grows", age: 8 * day, lines: []string{
		"theo: How often do you water a seedling?",
		"mira_grows: Less than you want to. Lift the pot: if it’s light, water.",
	}},
	{handles: "mira_grows clay_and_kiln", age: 10 * day, lines: []string{
		"mira_grows: Can the unglazed pots stay out in winter?", "clay_and_kiln: Better not. Wet clay cracks in a frost.",
	}},
	{handles: "mira_grows paula", age: 11 * day, lines: []string{
		"mira_grows: Do you ever teach weaving?", "paula: Every first Thursday. Come along!",
	}},
	{handles: "mira_grows yusuf", age: 12 * day, lines: []string{
		"mira_grows: Would hops grow on a balcony?", "yusuf: They would. And on your neighbour’s, by July.",
	}},
	{handles: "emil mira_grows", age: 6 * time.Hour, unreadCount: 1, lines: []string{
		"emil: Hi Mira! Does your balcony face south? Mine gets three hours of sun.",
	}},
}

func (s *seeder) seedChats(ctx context.Context) error {
	for _, entry := range slices.Backward(conversations) {
		s.setAge(entry.age)
		chatID, err := s.createChat(ctx, entry)
		if err != nil {
			return fmt.Errorf("create chat of %q: %w", entry.handles, err)
		}
		for index, line := range entry.lines {
			s.clock.Advance(3 * time.Minute)
			message, err := s.sendLine(ctx, chatID, line)
			if err != nil {
				return fmt.Errorf("send %q: %w", line, err)
			}
			if err := s.markLineSeen(ctx, entry, index, message); err != nil {
				return fmt.Errorf("mark %q as seen: %w", line, err)
			}
		}
	}
	return nil
}

func (s *seeder) createChat(ctx context.Context, entry conversation) (uuid.UUID, error) {
	handles := strings.Fields(entry.handles)
	input := openapi.ChatInput{Type: openapi.ChatTypeDirect}
	for _, handle := range handles {
		input.MemberIds = append(input.MemberIds, s.userIDs[handle])
	}
	if entry.groupName != "" {
		imageKey, err := s.uploadFile(ctx, handles[0], entry.image)
		if err != nil {
			return uuid.Nil, err
		}
		input.Type, input.Name, input.ImageKey = openapi.ChatTypeGroup, &entry.groupName, &imageKey
	}
	creatorID := s.userIDs[handles[0]]
	created, err := s.Chats.CreateChat(ctx, creatorID, input)
	if err != nil || entry.admin == "" {
		return created.ID, err
	}
	return created.ID, s.Chats.TransferAdmin(ctx, creatorID, created.ID, s.userIDs[entry.admin])
}

func (s *seeder) sendLine(ctx context.Context, chatID uuid.UUID, line string) (message openapi.Message, err error) {
	handle, text, _ := strings.Cut(line, ": ")
	input := openapi.MessageInput{ChatID: chatID, ClientID: uuid.NewString()}
	if kind, name, isCard := strings.Cut(text, "/"); !isCard {
		input.Text = &text
	} else if input.Card, err = s.findCard(openapi.ContentKind(kind), name); err != nil {
		return message, err
	}
	if message, err = s.Chats.SendMessage(ctx, s.userIDs[handle], input); err != nil || text != deletedLine {
		return message, err
	}
	return s.Chats.DeleteMessage(
		ctx,
		s.userIDs[handle],
		openapi.MessageDeletionInput{ChatID: chatID, MessageID: message.ID},
	)
}

func (s *seeder) findCard(kind openapi.ContentKind, name string) (*openapi.ContentRef, error) {
	if kind == openapi.ContentKindPost {
		return &openapi.ContentRef{Kind: kind, ID: s.postIDs[name]}, nil
	}
	work, err := database.FindRow[model.Work](s.db.Where("slug = ?", name))
	return &openapi.ContentRef{Kind: kind, ID: work.ID}, err
}

func (s *seeder) markLineSeen(ctx context.Context, entry conversation, lineIndex int, message openapi.Message) error {
	input := openapi.SeenInput{ChatID: message.ChatID, SequenceNumber: message.SequenceNumber}
	for handle := range strings.FieldsSeq(entry.handles) {
		if handle == "mira_grows" && lineIndex >= len(entry.lines)-entry.unreadCount {
			continue
		}
		if err := s.Chats.MarkSeen(ctx, s.userIDs[handle], input); err != nil {
			return err
		}
	}
	return nil
}
