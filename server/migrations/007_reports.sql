CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_kind text NOT NULL,
    target_id   uuid NOT NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'harassment', 'illegal_sale', 'minor', 'other')),
    created_at  timestamptz NOT NULL,
    UNIQUE (reporter_id, target_id)
);
