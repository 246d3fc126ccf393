-- A journal lasts from a consent to its withdrawal. The next consent gets a new id.
CREATE TABLE journals (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    last_sequence_number bigint NOT NULL
);

-- There is no timestamp column, as it would reveal the entry's date.
CREATE TABLE journal_entries (
    user_id                uuid NOT NULL REFERENCES journals ON DELETE CASCADE,
    id                     uuid NOT NULL,
    version                integer NOT NULL,
    sequence_number        bigint NOT NULL,
    change_sequence_number bigint NOT NULL,
    save_ids               jsonb NOT NULL,
    ciphertext             bytea, -- NULL in a tombstone
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, sequence_number),
    UNIQUE (user_id, change_sequence_number)
);

CREATE TABLE mood_totals (
    week_start  date NOT NULL,
    mood        smallint NOT NULL CHECK (mood BETWEEN 1 AND 5),
    entry_count integer, -- NULL when too few members contributed
    PRIMARY KEY (week_start, mood)
);
