package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

type post struct {
	author       string
	age          time.Duration
	files        string
	caption      string
	likeCount    int
	isForBuddies bool
	// comments have the form "handle: text".
	comments []string
}

var posts = []post{
	{
		author: "mira_grows", age: 2 * time.Hour, likeCount: 12,
		files:   "cannabis-leaves-top-view.jpg cannabis-young-plants-pots.jpg leaf-water-drops.jpg",
		caption: "Week five, and she finally likes the new pot. #homegrow #balcony",
		comments: []string{
			"theo: Which soil is that?", "mira_grows: @theo plain peat-free mix with a handful of perlite.",
			"clay_and_kiln: That pot looks very happy on your tiles.", "aylin: Those leaves! Does she smell of anything yet?",
		},
	},
	{
		author: "jonas", age: 3 * time.Hour, likeCount: 9, files: "lake-sunset.mp4",
		caption:  "Ten quiet seconds from the jetty. #lake #sunset",
		comments: []string{"nele: Saving this for Monday morning.", "mira_grows: Saturday at six?"},
	},
	{
		author: "aylin", age: 5 * time.Hour, likeCount: 11, files: "citrus-slices.jpg pine-cones.jpg lavender-bee.jpg",
		caption: "Want to train your nose? Start in the kitchen. Scratch a lemon peel and you have limonene. " +
			"Snap a pine needle for pinene, rub a lavender bud for linalool. Smell each with your eyes closed, " +
			"write down the first word that comes, and try again tomorrow. #terpenes #aroma",
		comments: []string{"yusuf: Add hops to the list, they are full of myrcene.", "kim: Doing this with my lab group."},
	},
	{
		author: "ravi", age: 8 * time.Hour, likeCount: 8, files: "pesto-pasta.jpg kitchen-herbs.jpg",
		caption: "Hemp seed pesto, fifteen minutes, no THC. @mira_grows brought the basil. #recipe #homemade",
	},
	{
		author: "clay_and_kiln", age: 11 * time.Hour, likeCount: 7, files: "succulent-on-table.jpg",
		caption: "Fresh from the kiln: unglazed clay lets the roots breathe. #garden #homegarden",
	},
	{
		author: "lou", age: 14 * time.Hour, likeCount: 1, files: "beach-stones-sunset.jpg", isForBuddies: true,
		caption: "Day nine of a break. Sleeping better already. #tbreak", comments: []string{"mira_grows: Proud of you 💚"},
	},
	{
		author: "theo", age: 20 * time.Hour, likeCount: 10, files: "cannabis-seedling.jpg",
		caption:  "It’s alive! First seed, first sprout. #seedling #homegrow",
		comments: []string{"mira_grows: Go easy on the water this week.", "kim: Welcome to the club."},
	},
	{
		author: "mira_grows", age: 26 * time.Hour, likeCount: 6, files: "oatmeal-berries.jpg",
		caption: "Hemp hearts on everything, @ravi was right. #breakfast #homemade",
	},
	{
		author: "nele", age: 30 * time.Hour, likeCount: 5, files: "park-promenade-autumn.jpg red-maple-leaf.jpg",
		caption: "Found these from October. Same bench, every Sunday. #citylife #berlin",
	},
	{
		author: "kim", age: 2 * day, likeCount: 7, files: "lab-glassware.jpg",
		caption: "Your nose can’t detect every adulterant. A lab can. #safer_use #drugchecking",
	},
	{
		author: "jonas", age: 3 * day, likeCount: 8, files: "forest-fog.mp4 forest-bluebells.jpg",
		caption: "Above the fog before breakfast. #hiking #forest",
	},
	{
		author:    "mira_grows",
		age:       4 * day,
		likeCount: 9,
		files:     "lake-sunset.jpg",
		caption:   "Good company. #sunset #picnic",
	},
	{
		author:    "paula",
		age:       5 * day,
		likeCount: 4,
		files:     "hemp-field.jpg",
		caption:   "Where next year’s tablecloths grow. #hemp #fibre",
	},
	{
		author: "sam_mod", age: 5 * day, likeCount: 6, files: "first-aid-kit.jpg",
		caption: "If someone feels unwell, stay with them. In an emergency, call 112. #firstaid",
	},
	{
		author: "mira_grows", age: 6 * day, likeCount: 7, files: "cannabis-windowsill.jpg",
		caption: "The three of them, moved in for the winter. #homegrow",
	},
	{
		author: "clay_and_kiln", age: 7 * day, likeCount: 5, files: "notebook-pen.jpg garden-shop-front.jpg",
		caption: "Binding day at the workshop. #journaling #leipzig",
	},
	{
		author:    "emil",
		age:       8 * day,
		likeCount: 3,
		files:     "city-rooftops-sunset.jpg",
		caption:   "Took the long way home, on foot. #citylife",
	},
	{author: "mira_grows", age: 9 * day, likeCount: 4, files: "dandelions-evening.jpg", caption: "Make a wish. #nature"},
	{
		author:    "aylin",
		age:       10 * day,
		likeCount: 6,
		files:     "mint-lime-drink.jpg",
		caption:   "Mint, lime, ice. Nothing else. #Kräuterküche",
	},
	{
		author:    "mira_grows",
		age:       11 * day,
		likeCount: 2,
		files:     "nut-brownies.jpg",
		caption:   "Just brownies. Really. #baking #homemade",
	},
	{
		author:    "yusuf",
		age:       12 * day,
		likeCount: 5,
		files:     "hop-cones.jpg",
		caption:   "Hops and hemp are family, and you can smell it. #terpenes",
	},
	{
		author:    "ravi",
		age:       13 * day,
		likeCount: 6,
		files:     "green-soup.jpg",
		caption:   "Pea soup with toasted hemp seeds. #recipe",
	},
	{
		author:    "mira_grows",
		age:       15 * day,
		likeCount: 8,
		files:     "pizza-basil.jpg",
		caption:   "Sunday kitchen, round twelve. #homemade",
	},
	{
		author:    "mira_grows",
		age:       18 * day,
		likeCount: 5,
		files:     "mountain-lake.jpg",
		caption:   "@jonas said it was a short walk. #hiking",
	},
	{
		author: "mira_grows", age: 21 * day, likeCount: 11, files: "cannabis-plant-sunlight.jpg",
		caption: "Last summer: from seed to sunlight in nine weeks. #homegrow",
	},
}

func (s *seeder) seedPosts(ctx context.Context) error {
	for _, entry := range slices.Backward(posts) {
		s.setAge(entry.age)
		postID, err := s.createPost(ctx, entry)
		if err != nil {
			return fmt.Errorf("create post %q: %w", entry.files, err)
		}
		s.postIDs[strings.Fields(entry.files)[0]] = postID
		if err := s.addReactions(ctx, postID, entry); err != nil {
			return fmt.Errorf("react to post %q: %w", entry.files, err)
		}
	}
	return nil
}

func (s *seeder) createPost(ctx context.Context, entry post) (uuid.UUID, error) {
	input := openapi.PostInput{ClientID: uuid.NewString(), Caption: &entry.caption}
	if entry.isForBuddies {
		input.Audience = new(openapi.AudienceBuddies)
	}
	for fileName := range strings.FieldsSeq(entry.files) {
		item, err := s.uploadItem(ctx, entry.author, fileName)
		if err != nil {
			return uuid.Nil, err
		}
		input.Media = append(input.Media, item)
	}
	created, err := s.Posts.CreatePost(ctx, s.userIDs[entry.author], input)
	return created.ID, err
}

func (s *seeder) addReactions(ctx context.Context, postID uuid.UUID, entry post) error {
	others := slices.DeleteFunc(slices.Clone(members), func(other member) bool { return other.handle == entry.author })
	for _, liker := range slices.Backward(others[:entry.likeCount]) {
		s.clock.Advance(4 * time.Minute)
		if _, err := s.Posts.LikePost(ctx, s.userIDs[liker.handle], postID); err != nil {
			return err
		}
	}
	for _, line := range entry.comments {
		s.clock.Advance(9 * time.Minute)
		handle, text, _ := strings.Cut(line, ": ")
		input := openapi.CommentInput{ClientID: uuid.NewString(), Text: text}
		if _, err := s.Comments.CreateComment(ctx, s.userIDs[handle], postID, input); err != nil {
			return err
		}
	}
	return nil
}
