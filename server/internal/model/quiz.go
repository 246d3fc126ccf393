package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// QuizQuestion is a multiple-choice question.
type QuizQuestion struct {
	ID           uuid.UUID
	Category     openapi.QuizCategory
	Text         string
	Options      Array[string]
	CorrectIndex int
	Explanation  string
	ArticleID    *uuid.UUID
	CreatedAt    time.Time
}

// DailyQuestion assigns a question to a calendar day.
type DailyQuestion struct {
	Day        time.Time `gorm:"primaryKey"`
	QuestionID uuid.UUID
}

// DailyAnswer is a member's one answer of a day.
type DailyAnswer struct {
	UserID      uuid.UUID
	Day         time.Time
	OptionIndex int
	Correct     bool
	AnsweredAt  time.Time
}

// CategoryAnswer tells when a member last answered a question in a round, and whether any attempt was correct.
type CategoryAnswer struct {
	UserID     uuid.UUID
	QuestionID uuid.UUID
	Solved     bool
	AnsweredAt time.Time
}
