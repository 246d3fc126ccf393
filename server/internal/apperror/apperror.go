// Package apperror defines the refusals that a client may see. Any other error is logged and reported as a failure.
package apperror

import "errors"

// Kind classifies a refusal. The transport maps it to a status.
type Kind int

// The kinds of refusal.
const (
	Malformed Kind = iota + 1
	Unauthenticated
	Forbidden
	NotFound
	Timeout
	Conflict
	TooLarge
	UnsupportedMedia
	Invalid
	RateLimited
	Internal
	Unavailable
)

// Error is a refusal. Code is for programs; Message and Fields are sentences for the member.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  map[string]string
}

// Refusals that many features share.
var (
	// ErrNotFound covers missing and hidden rows alike, so that a client cannot tell them apart.
	ErrNotFound        = New(NotFound, "not_found", "This is no longer available.")
	ErrForbidden       = New(Forbidden, "forbidden", "Your account can’t do that.")
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "Please sign in again.")
	ErrRateLimited     = New(RateLimited, "rate_limited", "That was a lot at once. Please try again later.")
	ErrMalformed       = New(Malformed, "malformed_request", "We couldn’t read that request.")
	ErrTooLarge        = New(TooLarge, "too_large", "That is too large to send.")
	// ErrUnderReview refuses an edit of hidden content, so that a dismissal restores the version that staff saw.
	ErrUnderReview = New(Conflict, "under_review", "This is under review, so it can’t be edited right now.")
	ErrUnavailable = New(Unavailable, "unavailable", "Sepal isn’t available right now. Please try again in a moment.")
)

// New returns a refusal that concerns the whole request.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message, Fields: map[string]string{}}
}

// NewInvalidField returns a refusal that the app shows beside field.
func NewInvalidField(field, message string) *Error {
	return New(Invalid, "invalid_input", message).WithField(field)
}

// WithField returns a copy whose message also appears beside field.
func (e *Error) WithField(field string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Message: e.Message, Fields: map[string]string{field: e.Message}}
}

func (e *Error) Error() string { return e.Code }

// IgnoreNotFound returns nil for ErrNotFound, for work whose target may be gone by the time it runs.
func IgnoreNotFound(err error) error {
	if errors.Is(err, ErrNotFound) {
		return nil
	}
	return err
}

// ConvertError returns the refusal inside err, or a general one that reveals nothing about err.
func ConvertError(err error) *Error {
	if refusal, isRefusal := errors.AsType[*Error](err); isRefusal {
		return refusal
	}
	return New(Internal, "internal_error", "Something went wrong on our side. Please try again.")
}
