package demo

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"strings"

	"sepal/server/internal/openapi"
)

//go:embed media
var mediaFiles embed.FS

// uploadFile stores a file of media/ for a member and returns its key.
func (s *seeder) uploadFile(ctx context.Context, handle, fileName string) (string, error) {
	content, err := mediaFiles.ReadFile("media/" + fileName)
	if err != nil {
		return "", err
	}
	uploaded, err := s.Media.Upload(ctx, new(s.userIDs[handle]), bytes.NewReader(content))
	if err != nil {
		return "", fmt.Errorf("upload %s: %w", fileName, err)
	}
	return uploaded.Key, nil
}

// uploadItem stores a photo, or a video with the photo of the same name as its poster.
func (s *seeder) uploadItem(ctx context.Context, handle, fileName string) (openapi.MediaInput, error) {
	name, extension, _ := strings.Cut(fileName, ".")
	key, err := s.uploadFile(ctx, handle, fileName)
	item := openapi.MediaInput{Key: key, AltText: new("Drawing: " + strings.ReplaceAll(name, "-", " "))}
	if err != nil || extension != "mp4" {
		return item, err
	}
	posterKey, err := s.uploadFile(ctx, handle, name+".jpg")
	item.PosterKey = &posterKey
	return item, err
}
