package auth

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestValidateBirthDate(t *testing.T) {
	cases := map[string]struct {
		birthDate, today string
		expected         error
	}{
		"day before 18th birthday":      {"2008-06-15", "2026-06-14", ErrUnderAge},
		"18th birthday":                 {"2008-06-15", "2026-06-15", nil},
		"leap day birth on 28 February": {"2008-02-29", "2026-02-28", ErrUnderAge},
		"leap day birth on 1 March":     {"2008-02-29", "2026-03-01", nil},
		"1 March birth on leap day":     {"2010-03-01", "2028-02-29", ErrUnderAge},
		"future date":                   {"2026-06-16", "2026-06-15", errImplausibleBirthDate},
		"mistyped century":              {"1890-01-01", "2026-06-15", errImplausibleBirthDate},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			birthDate, err := time.Parse(time.DateOnly, testCase.birthDate)
			require.NoError(t, err)
			today, err := time.Parse(time.DateOnly, testCase.today)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, ValidateBirthDate(birthDate, today))
		})
	}
}
