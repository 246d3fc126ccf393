package media

import (
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/jobs"
	"sepal/server/internal/media/photo"
)

// Service stores, serves and deletes files.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	signer  *Signer
	storage Storage
	photos  *photo.Processor
}

// NewService returns a Service that keeps its files in storage.
func NewService(db *gorm.DB, clock clock.Clock, queue *jobs.Queue, signer *Signer, storage Storage) *Service {
	service := &Service{db: db, clock: clock, signer: signer, storage: storage, photos: photo.NewProcessor()}
	queue.Schedule("*/15 * * * *", "media:deleteUnused", service.deleteUnusedFiles)
	return service
}

// Variant selects one of the stored objects of a key.
type Variant string

// The variants. Only an image has a thumbnail.
const (
	FullSize  Variant = ""
	Thumbnail Variant = "-thumbnail"
)

func buildObjectName(key string, variant Variant) string {
	return key + string(variant)
}
