package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

type storyTag struct {
	handle string
	x, y   float64
	style  openapi.StoryTagStyle
}

type story struct {
	author string
	age    time.Duration
	// A story has a file, or a sharedPost, which is a key of seeder.postIDs.
	file, sharedPost string
	isForBuddies     bool
	tags             []storyTag
	// heartedBy and viewedBy list handles.
	heartedBy, viewedBy string
}

var stories = []story{
	{author: "mira_grows", age: 20 * day, file: "cannabis-seedling.jpg", viewedBy: "jonas aylin lou"},
	{author: "mira_grows", age: 16 * day, file: "mountain-lake.jpg", viewedBy: "jonas aylin kim theo nele"},
	{author: "mira_grows", age: 12 * day, file: "mint-lime-drink-portrait.jpg", viewedBy: "ravi aylin kim lou"},
	{
		author:    "mira_grows",
		age:       9 * day,
		file:      "dandelions-evening-portrait.jpg",
		heartedBy: "lou",
		viewedBy:  "nele jonas",
	},
	{author: "mira_grows", age: 6 * day, sharedPost: "green-soup.jpg", viewedBy: "ravi yusuf"},
	{
		author:       "mira_grows",
		age:          4 * day,
		file:         "lake-sunset.mp4",
		isForBuddies: true,
		heartedBy:    "jonas aylin",
		viewedBy:     "kim",
	},
	{author: "mira_grows", age: 2 * day, file: "lavender-bee.jpg", viewedBy: "theo kim lou ravi aylin yusuf"},
	{author: "theo", age: 19 * time.Hour, file: "cannabis-seedling.jpg", viewedBy: "mira_grows jonas"},
	{author: "lou", age: 13 * time.Hour, file: "lake-sunset-portrait.jpg", isForBuddies: true},
	{
		author:    "clay_and_kiln",
		age:       10 * time.Hour,
		file:      "succulent-on-table.jpg",
		heartedBy: "aylin",
		viewedBy:  "theo paula",
	},
	{
		author: "ravi", age: 7 * time.Hour, file: "kitchen-herbs.jpg", viewedBy: "aylin",
		tags: []storyTag{{"mira_grows", 0.5, 0.76, openapi.StoryTagStyleColour}},
	},
	{
		author:    "mira_grows",
		age:       6 * time.Hour,
		file:      "cannabis-plant-sunlight-portrait.jpg",
		heartedBy: "lou aylin",
		viewedBy:  "theo kim jonas",
		tags:      []storyTag{{"clay_and_kiln", 0.55, 0.78, openapi.StoryTagStyleLight}},
	},
	{author: "aylin", age: 5 * time.Hour, sharedPost: "pesto-pasta.jpg", heartedBy: "ravi"},
	{author: "aylin", age: 4 * time.Hour, file: "mint-lime-drink-portrait.jpg", viewedBy: "jonas kim"},
	{author: "jonas", age: 3 * time.Hour, file: "forest-bluebells-portrait.jpg", heartedBy: "nele", tags: []storyTag{
		{"nele", 0.32, 0.41, openapi.StoryTagStyleLight},
		{"aylin", 0.64, 0.54, openapi.StoryTagStyleDark},
		{"clay_and_kiln", 0.44, 0.69, openapi.StoryTagStyleColour},
	}},
	{author: "jonas", age: 2 * time.Hour, file: "forest-fog.mp4"},
}

func (s *seeder) seedStories(ctx context.Context) error {
	for index, entry := range stories {
		s.setAge(entry.age)
		storyID, err := s.createStory(ctx, entry)
		if err != nil {
			return fmt.Errorf("create story %d: %w", index, err)
		}
		if err := s.addStoryViews(ctx, storyID, entry.viewedBy, false); err != nil {
			return fmt.Errorf("view story %d: %w", index, err)
		}
		if err := s.addStoryViews(ctx, storyID, entry.heartedBy, true); err != nil {
			return fmt.Errorf("heart story %d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) createStory(ctx context.Context, entry story) (uuid.UUID, error) {
	input := openapi.StoryInput{ClientID: uuid.NewString()}
	if entry.isForBuddies {
		input.Audience = new(openapi.AudienceBuddies)
	}
	for _, tag := range entry.tags {
		input.Tags = append(
			input.Tags,
			openapi.StoryTagInput{TargetID: s.userIDs[tag.handle], X: tag.x, Y: tag.y, Style: tag.style},
		)
	}
	if entry.sharedPost != "" {
		input.SharedRef = &openapi.ContentRef{Kind: openapi.ContentKindPost, ID: s.postIDs[entry.sharedPost]}
	} else {
		item, err := s.uploadItem(ctx, entry.author, entry.file)
		if err != nil {
			return uuid.Nil, err
		}
		input.MediaKey, input.PosterKey, input.AltText = &item.Key, item.PosterKey, item.AltText
	}
	created, err := s.Stories.CreateStory(ctx, s.userIDs[entry.author], input)
	return created.ID, err
}

func (s *seeder) addStoryViews(ctx context.Context, storyID uuid.UUID, handles string, hearted bool) error {
	for handle := range strings.FieldsSeq(handles) {
		s.clock.Advance(37 * time.Minute)
		if err := s.Stories.SetHearted(ctx, s.userIDs[handle], storyID, hearted); err != nil {
			return err
		}
	}
	return nil
}
