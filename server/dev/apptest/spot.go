package apptest

import (
	"net/url"
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// SpotOption changes the input of a new spot.
type SpotOption func(*openapi.SpotInput)

// WithPublicVisibility shows a spot to all members.
func WithPublicVisibility(input *openapi.SpotInput) {
	input.Visibility = new(openapi.SpotVisibilityPublic)
}

// WithSpotName sets a spot's name.
func WithSpotName(name string) SpotOption {
	return func(input *openapi.SpotInput) { input.Name = name }
}

// WithCoordinates sets a spot's position.
func WithCoordinates(lat, lon float64) SpotOption {
	return func(input *openapi.SpotInput) { input.Lat, input.Lon = lat, lon }
}

// WithSpot sets a post's spot.
func WithSpot(spotID uuid.UUID) PostOption {
	return func(input *openapi.PostInput) { input.SpotID = &spotID }
}

// buildSpotInput returns the input of a community spot in Berlin, with the default visibility.
func buildSpotInput(options ...SpotOption) openapi.SpotInput {
	input := openapi.SpotInput{Type: openapi.SpotTypeCommunity, Name: "Sunset jetty", Lat: 52.52, Lon: 13.4}
	for _, apply := range options {
		apply(&input)
	}
	return input
}

// CreateSpot adds the spot of buildSpotInput.
func (m Member) CreateSpot(t *testing.T, options ...SpotOption) openapi.Spot {
	t.Helper()
	return Decode[openapi.Spot](t, m.Post(t, "/spots", buildSpotInput(options...)))
}

// GetSpot returns a spot as the member sees it.
func (m Member) GetSpot(t *testing.T, spotID uuid.UUID) openapi.Spot {
	t.Helper()
	return Decode[openapi.Spot](t, m.Get(t, "/spots/"+spotID.String()))
}

// ListSpotNames returns the name of every spot that matches the query parameters, in list order.
func (m Member) ListSpotNames(t *testing.T, parameters url.Values) []string {
	t.Helper()
	var names []string
	for _, spot := range ListAll[openapi.Spot](t, m.Client, "/spots?"+parameters.Encode()) {
		names = append(names, spot.Name)
	}
	return names
}
