package demo

import "time"

const unreadNotificationAge = 2 * time.Hour

// seedNotificationStates numbers the notifications of all steps by their time, and marks the older ones as read.
func (s *seeder) seedNotificationStates() error {
	return s.db.Exec(`
		UPDATE notifications SET sequence_number = ordered.position, read = notifications.created_at < ?
		FROM (SELECT id, row_number() OVER (ORDER BY created_at, id) AS position FROM notifications) AS ordered
		WHERE ordered.id = notifications.id`, s.startedAt.Add(-unreadNotificationAge)).Error
}
