// Package model holds the database rows, one file per feature. Enums that the API exposes come from package openapi.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered id, which keeps index writes local and breaks ties between equal timestamps.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
