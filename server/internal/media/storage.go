// Package media stores uploaded photos and videos without their metadata, and controls who can load them.
package media

import (
	"context"
	"io"
)

// Storage holds files by name.
type Storage interface {
	// Put stores content. A failed Put leaves nothing behind.
	Put(ctx context.Context, name string, content io.ReadSeeker) error
	// Open returns fs.ErrNotExist for a missing file.
	Open(ctx context.Context, name string) (io.ReadSeekCloser, error)
	// Delete succeeds for a missing file.
	Delete(ctx context.Context, name string) error
}
