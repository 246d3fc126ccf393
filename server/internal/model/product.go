package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Product is an item on a brand's profile. It has no price, because nothing is sold.
type Product struct {
	ID          uuid.UUID
	AuthorID    uuid.UUID
	ClientID    string
	Name        string
	Category    openapi.ProductCategory
	Description string
	ImageKey    string
	Promoted    bool
	Status      openapi.ContentStatus
	CreatedAt   time.Time
}
