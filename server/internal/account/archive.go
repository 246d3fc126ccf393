package account

import (
	"archive/zip"
	"context"
	"database/sql"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

const archiveFormatVersion = 1

//go:embed archive_readme.txt
var archiveReadme string

var extensionByMediaType = map[openapi.MediaType]string{openapi.MediaTypeImage: ".jpg", openapi.MediaTypeVideo: ".mp4"}

// Archive is an account's data, ready to be streamed. It holds the documents, but not the content of the files.
type Archive struct {
	createdAt time.Time
	documents map[string]any
	files     []model.Media
	media     *media.Service
}

// LoadArchive reads every row of the export, so that a slow download holds no database connection.
func (s *Service) LoadArchive(ctx context.Context, userID uuid.UUID) (Archive, error) {
	db := s.db.WithContext(ctx)
	documents, err := loadDocuments(db, userID)
	if err != nil {
		return Archive{}, err
	}
	if documents["journal"], err = s.journal.ExportEntries(ctx, userID); err != nil {
		return Archive{}, err
	}
	now := s.clock.Now()
	documents["about"] = map[string]any{"format_version": archiveFormatVersion, "created_at": now}

	// Publishing a work clears the owner of its cover.
	files, err := database.FindRows[model.Media](media.QueryServedFiles(db).Where(`key IN (
		SELECT key FROM media WHERE owner_id = @user
		UNION SELECT cover->>'key' FROM `+ownRevisions+`)`, sql.Named("user", userID)).Order("created_at, key"))
	return Archive{createdAt: now, documents: documents, files: files, media: s.media}, err
}

// visibleViews holds what the account may see of other members, so that the export reveals no more than the app.
const visibleViews = `
	WITH members AS NOT MATERIALIZED (@members),
		blocked_members AS NOT MATERIALIZED (@blockedMembers),
		readable_works AS NOT MATERIALIZED (@readableWorks)`

func loadDocuments(db *gorm.DB, userID uuid.UUID) (map[string]any, error) {
	arguments := map[string]any{
		"user":          userID,
		"members":       visibility.QueryUsers(db, userID).Select("id, handle"),
		"readableWorks": visibility.QueryWorks(db, userID).Select("works.id, title"),
		"blockedMembers": visibility.QueryBlockListUsers(db, userID).Select("handle, blocks.created_at").
			Joins("JOIN blocks ON blocks.blocked_id = users.id AND blocks.blocker_id = ?", userID),
	}
	documents := map[string]any{}
	for _, section := range sections {
		encoded, err := database.FindRow[string](db.Raw(visibleViews+`
			SELECT CAST(COALESCE(json_agg(exported), '[]') AS text) FROM (`+section.query+`) AS exported`, arguments))
		if err != nil {
			return nil, fmt.Errorf("export table %s: %w", section.table, err)
		}
		documents[section.name] = json.RawMessage(encoded)
	}
	return documents, nil
}

// WriteZip streams the archive to output, one file at a time.
func (a Archive) WriteZip(ctx context.Context, output io.Writer) error {
	writer := zip.NewWriter(output)
	if err := a.writeReadme(writer); err != nil {
		return fmt.Errorf("write README.txt: %w", err)
	}
	for _, name := range slices.Sorted(maps.Keys(a.documents)) {
		if err := a.writeDocument(writer, name); err != nil {
			return fmt.Errorf("write document %s: %w", name, err)
		}
	}
	for _, file := range a.files {
		if err := a.writeMediaFile(ctx, writer, file); err != nil {
			return fmt.Errorf("write media %s: %w", file.Key, err)
		}
	}
	return writer.Close()
}

func (a Archive) createEntry(writer *zip.Writer, name string, method uint16) (io.Writer, error) {
	return writer.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: a.createdAt})
}

func (a Archive) writeReadme(writer *zip.Writer) error {
	entry, err := a.createEntry(writer, "README.txt", zip.Deflate)
	if err != nil {
		return err
	}
	_, err = io.WriteString(entry, archiveReadme)
	return err
}

func (a Archive) writeDocument(writer *zip.Writer, name string) error {
	entry, err := a.createEntry(writer, name+".json", zip.Deflate)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(a.documents[name])
}

func (a Archive) writeMediaFile(ctx context.Context, writer *zip.Writer, file model.Media) error {
	content, err := a.media.OpenContent(ctx, file.Key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil // It was deleted after LoadArchive.
	}
	if err != nil {
		return err
	}
	defer content.Close()

	// JPEG and MP4 are already compressed.
	entry, err := a.createEntry(writer, "media/"+file.Key+extensionByMediaType[file.Type], zip.Store)
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
