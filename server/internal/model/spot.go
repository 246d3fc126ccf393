package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Spot is a community spot, pharmacy or shop on the map.
type Spot struct {
	ID          uuid.UUID
	AuthorID    *uuid.UUID
	ClientID    *string
	Type        openapi.SpotType
	Audience    openapi.Audience
	Status      openapi.ContentStatus
	Lat         float64
	Lon         float64
	Name        string
	City        string
	Address     string
	Description string
	CreatedAt   time.Time
}
