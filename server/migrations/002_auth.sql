CREATE TABLE identities (
    provider text NOT NULL CHECK (provider IN ('google', 'apple')),
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    encrypted_refresh_token bytea,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);

-- The code is a keyed hash of id and is not stored.
CREATE TABLE mailed_codes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('email_verification', 'password_reset')),
    email text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (user_id, purpose)
);
CREATE INDEX mailed_codes_by_expiry ON mailed_codes (expires_at);

CREATE TABLE nonces (
    value text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
CREATE INDEX nonces_by_expiry ON nonces (expires_at);

-- Every word follows a space, so that a pattern can match the start of a word.
ALTER TABLE users ADD COLUMN search_text text COLLATE "default"
    GENERATED ALWAYS AS (' ' || handle || ' ' || fold_text(display_name)) STORED;
CREATE INDEX users_by_search_text ON users USING gin (search_text gin_trgm_ops);
