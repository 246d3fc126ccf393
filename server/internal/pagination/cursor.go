package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"sepal/server/internal/apperror"
)

var errInvalidCursor = apperror.NewInvalidField("cursor", "This list has changed. Pull down to refresh it.")

// EncodeCursor turns a list position into an opaque cursor.
func EncodeCursor(position any) (*string, error) {
	encoded, err := json.Marshal(position)
	if err != nil {
		return nil, fmt.Errorf("encode cursor %T: %w", position, err)
	}
	return new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}

// DecodeCursor reverses EncodeCursor. It returns nil for an absent or empty cursor.
func DecodeCursor[T any](cursor *string) (*T, error) {
	if cursor == nil || *cursor == "" {
		return nil, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil {
		return nil, errInvalidCursor
	}
	var position T
	if err := json.Unmarshal(decoded, &position); err != nil {
		return nil, errInvalidCursor
	}
	// A forged cursor may hold a time that cannot be encoded again, or NUL, which PostgreSQL refuses.
	if encoded, err := json.Marshal(position); err != nil || bytes.Contains(encoded, []byte(`\u0000`)) {
		return nil, errInvalidCursor
	}
	return &position, nil
}
