// Package clock is the server's only source of the time and of calendar days.
package clock

import (
	"time"
	_ "time/tzdata" // The zone database is embedded so that a minimal image needs none.

	"github.com/jonboulle/clockwork"
)

// Clock tells the time, and the calendar day in the community's zone.
type Clock struct {
	source clockwork.Clock
	zone   *time.Location
}

// New returns a Clock that reads source and counts days in zone.
func New(source clockwork.Clock, zone *time.Location) Clock {
	return Clock{source: source, zone: zone}
}

// Now returns the current instant in UTC, at PostgreSQL's precision.
func (c Clock) Now() time.Time {
	return c.source.Now().UTC().Truncate(time.Microsecond)
}

// Zone returns the zone in which days are counted.
func (c Clock) Zone() *time.Location { return c.zone }

// Today returns the current calendar day as midnight UTC, the form that a date column takes.
func (c Clock) Today() time.Time {
	year, month, day := c.source.Now().In(c.zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// FindWeekStart returns the Monday on or before day.
func FindWeekStart(day time.Time) time.Time {
	daysSinceMonday := (int(day.Weekday()) + 6) % 7
	return day.AddDate(0, 0, -daysSinceMonday)
}
