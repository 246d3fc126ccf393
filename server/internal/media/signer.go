package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"hash"
	"strconv"
	"sync"
	"time"

	"sepal/server/internal/clock"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	// A URL stays the same within one period, so that clients can cache it, and expires at the end of the next.
	signaturePeriod = time.Hour
	signatureSize   = 16
)

// Signer issues short-lived media URLs. Call it only for rows that passed package visibility.
type Signer struct {
	clock clock.Clock
	// digests holds keyed hashes for reuse. A page signs dozens of URLs, and keying costs more than signing.
	digests *sync.Pool
	// scope keeps the signatures for members apart from those for staff.
	scope string
}

// NewSigner returns a Signer that signs with secret.
func NewSigner(clock clock.Clock, secret string) *Signer {
	digests := &sync.Pool{New: func() any { return hmac.New(sha256.New, []byte(secret)) }}
	return &Signer{clock: clock, digests: digests, scope: "media"}
}

// SignURL returns the relative URL of a file, or nil for a nil key.
func (s *Signer) SignURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new("/media/" + *key + s.buildQuery(*key))
}

// SignThumbnailURL returns the relative URL of an image's thumbnail, or nil for a nil key.
func (s *Signer) SignThumbnailURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new("/media/" + *key + "/thumbnail" + s.buildQuery(*key))
}

// PresentItem returns item as the API shows it.
func (s *Signer) PresentItem(item model.MediaItem) openapi.Media {
	thumbnailKey := item.PosterKey
	if item.Type == openapi.MediaTypeImage {
		thumbnailKey = &item.Key
	}
	presented := openapi.Media{
		Key: item.Key, Type: item.Type, Width: item.Width, Height: item.Height, DurationSec: item.DurationSec,
		URL: *s.SignURL(&item.Key), ThumbnailURL: s.SignThumbnailURL(thumbnailKey),
	}
	if item.AltText != "" {
		presented.AltText = &item.AltText
	}
	return presented
}

// IsValidSignature reports whether signature grants access to key now. expires is in Unix seconds.
func (s *Signer) IsValidSignature(key string, expires int64, signature string) bool {
	return s.clock.Now().Unix() < expires && hmac.Equal([]byte(signature), []byte(s.computeSignature(key, expires)))
}

func (s *Signer) buildQuery(key string) string {
	expires := s.clock.Now().Truncate(signaturePeriod).Add(2 * signaturePeriod).Unix()
	return "?expires=" + strconv.FormatInt(expires, 10) + "&signature=" + s.computeSignature(key, expires)
}

func (s *Signer) computeSignature(key string, expires int64) string {
	digest := s.digests.Get().(hash.Hash)
	defer s.digests.Put(digest)
	digest.Reset()
	digest.Write([]byte(s.scope + ":" + key + ":" + strconv.FormatInt(expires, 10)))
	return base64.RawURLEncoding.EncodeToString(digest.Sum(nil)[:signatureSize])
}
