package demo

import (
	"context"
	_ "embed"
	"fmt"
	"strings"

	"sepal/server/internal/openapi"
)

//go:embed spots.csv
var staffSpotsFile []byte

type spot struct {
	author, name, city string
	lat, lon           float64
	visibility         openapi.SpotVisibility
	description        string
	// postFiles holds the keys in seeder.postIDs of the posts at the spot.
	postFiles string
}

const demoBrandHandle = "clay_and_kiln"

var spots = []spot{
	{
		"jonas", "Sunset jetty", "Berlin", 52.4935, 13.4780, "buddies",
		"The last planks catch the sun longest. Bring a blanket, it gets cold by the water.",
		"lake-sunset.mp4 lake-sunset.jpg dandelions-evening.jpg mint-lime-drink.jpg",
	},
	{
		"mira_grows", "Balcony garden", "Berlin", 52.4810, 13.4350, "buddies",
		"Three plants, two chairs and far too much basil.",
		"cannabis-leaves-top-view.jpg cannabis-windowsill.jpg cannabis-plant-sunlight.jpg",
	},
	{
		"nele",
		"Sunday bench",
		"Berlin",
		52.5145,
		13.3550,
		"public",
		"Under the maples. Best in October.",
		"park-promenade-autumn.jpg",
	},
	{
		"emil",
		"Rooftop view",
		"Berlin",
		52.5470,
		13.3850,
		"public",
		"A short climb, and the whole city turns orange.",
		"city-rooftops-sunset.jpg",
	},
	{
		"lou",
		"Pebble beach",
		"Rostock",
		54.1790,
		12.0350,
		"public",
		"Walk west until the crowd thins out.",
		"beach-stones-sunset.jpg",
	},
	{
		"jonas",
		"Above the fog",
		"Wernigerode",
		51.7900,
		10.6700,
		"public",
		"Two hours uphill. Start before dawn.",
		"forest-fog.mp4",
	},
	{
		"mira_grows",
		"Mountain lake",
		"Grainau",
		47.4570,
		10.9800,
		"public",
		"Not a short walk, whatever anyone says.",
		"mountain-lake.jpg",
	},
	{
		"paula",
		"Hemp field path",
		"Prenzlau",
		53.3100,
		13.8300,
		"public",
		"Fibre hemp, three metres tall by August.",
		"hemp-field.jpg",
	},
	{
		"yusuf",
		"Hop garden trail",
		"Wolnzach",
		48.6000,
		11.6300,
		"public",
		"Come at harvest, for the smell.",
		"hop-cones.jpg",
	},
	{"aylin", "Rhine meadows", "Köln", 50.9180, 6.9800, "public", "Kites, sheep and passing barges.", "lavender-bee.jpg"},
	{"kim", "Elbe steps", "Hamburg", 53.5445, 9.9050, "public", "Watch the container ships come in.", ""},
	{
		"ravi",
		"Herb allotment",
		"München",
		48.1200,
		11.5550,
		"buddies",
		"Ring twice. Take some mint home.",
		"pesto-pasta.jpg",
	},
	{"theo", "Old orchard", "Erfurt", 50.9600, 11.0000, "public", "Long grass and nobody around.", ""},
	{
		demoBrandHandle, "Clay & Kiln workshop", "Leipzig", 51.3290, 12.3350, "public",
		"A fictional pottery. Come and watch the wheel turn.", "succulent-on-table.jpg notebook-pen.jpg",
	},
}

func (s *seeder) seedSpots(ctx context.Context) error {
	s.setAge(30 * day)
	for _, entry := range spots {
		if err := s.createSpot(ctx, entry); err != nil {
			return fmt.Errorf("create spot %q: %w", entry.name, err)
		}
	}
	_, err := s.Spots.ImportSpots(
		ctx,
		s.userIDs["sam_mod"],
		openapi.SpotImportInput{File: staffSpotsFile, Reason: "First pharmacies and shops"},
	)
	return err
}

func (s *seeder) createSpot(ctx context.Context, entry spot) error {
	role, spotType := openapi.RoleMember, openapi.SpotTypeCommunity
	if entry.author == demoBrandHandle {
		role, spotType = openapi.RoleBrand, openapi.SpotTypeShop
	}
	created, err := s.Spots.CreateSpot(ctx, s.userIDs[entry.author], role, openapi.SpotInput{
		Type: spotType, Name: entry.name, City: &entry.city, Description: &entry.description,
		Lat: entry.lat, Lon: entry.lon, Visibility: &entry.visibility,
	})
	if err != nil {
		return err
	}
	for fileName := range strings.FieldsSeq(entry.postFiles) {
		// UpdatePost would mark the post as edited.
		if err := s.db.Table("posts").Where("id = ?", s.postIDs[fileName]).Update("spot_id", created.ID).Error; err != nil {
			return err
		}
	}
	return nil
}
