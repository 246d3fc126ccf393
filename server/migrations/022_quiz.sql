CREATE TABLE quiz_questions (
    id            uuid PRIMARY KEY,
    category      text NOT NULL,
    text          text NOT NULL,
    options       text[] NOT NULL,
    correct_index integer NOT NULL CHECK (correct_index >= 0 AND correct_index < cardinality(options)),
    explanation   text NOT NULL,
    article_id    uuid REFERENCES works ON DELETE SET NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE daily_questions (
    day         date PRIMARY KEY,
    question_id uuid NOT NULL REFERENCES quiz_questions ON DELETE CASCADE
);
CREATE INDEX daily_questions_by_question ON daily_questions (question_id, day);

CREATE TABLE daily_answers (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day          date NOT NULL,
    option_index integer NOT NULL,
    correct      boolean NOT NULL,
    answered_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, day)
);
CREATE INDEX daily_answers_by_day ON daily_answers (day);

CREATE TABLE category_answers (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id uuid NOT NULL REFERENCES quiz_questions ON DELETE CASCADE,
    solved      boolean NOT NULL,
    answered_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, question_id)
);
