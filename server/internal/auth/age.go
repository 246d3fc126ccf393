package auth

import "time"

const (
	minAgeYears = 18
	maxAgeYears = 120
)

// ValidateBirthDate accepts the plausible birthDate of someone who is an adult today. Both are midnight UTC.
func ValidateBirthDate(birthDate, today time.Time) error {
	if birthDate.After(today) || birthDate.AddDate(maxAgeYears, 0, 0).Before(today) {
		return errImplausibleBirthDate
	}
	// AddDate turns 29 February into 1 March in a common year, which is the legal birthday.
	if birthDate.AddDate(minAgeYears, 0, 0).After(today) {
		return ErrUnderAge
	}
	return nil
}
