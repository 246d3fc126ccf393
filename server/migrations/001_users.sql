CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Searches compare folded text. Naming the dictionary makes the function safe to index and to restore.
CREATE FUNCTION fold_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));

-- With free space on its page, a changed count rewrites one row and no index.
CREATE TABLE users (
    id                      uuid PRIMARY KEY,
    email                   text UNIQUE,
    pending_email           text,
    email_verified          boolean NOT NULL DEFAULT false,
    password_hash           text,
    birth_date              date NOT NULL,
    handle                  text COLLATE "C" UNIQUE,
    display_name            text NOT NULL DEFAULT '',
    bio                     text NOT NULL DEFAULT '',
    avatar_key              text,
    cover_key               text,
    interests               text[] NOT NULL DEFAULT '{}',
    role                    text NOT NULL CHECK (role IN ('member', 'author', 'brand', 'moderator')),
    onboarding_step         text NOT NULL CHECK (onboarding_step IN ('profile', 'interests', 'buddies', 'tour', 'done')),
    xp                      integer NOT NULL DEFAULT 0,
    -- Counts every row of follows. A profile subtracts the followers that its viewer may not see.
    follower_count          integer NOT NULL DEFAULT 0,
    hidden_from_suggestions boolean NOT NULL DEFAULT false,
    hidden_from_leaderboard boolean NOT NULL DEFAULT false,
    rules_accepted_at       timestamptz NOT NULL,
    created_at              timestamptz NOT NULL,
    suspended_at            timestamptz,
    deleted_at              timestamptz
) WITH (fillfactor = 85);
CREATE INDEX users_inactive ON users (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;
CREATE INDEX users_creators ON users (id) WHERE role IN ('author', 'brand');

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE consents (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('journal', 'anonStats', 'push')),
    granted    boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, kind)
);

CREATE TABLE xp_awards (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source    text NOT NULL,
    source_id text NOT NULL,
    amount    integer NOT NULL CHECK (amount > 0),
    capped    boolean NOT NULL,
    day       date NOT NULL,
    PRIMARY KEY (user_id, source, source_id)
);
CREATE INDEX xp_awards_by_day ON xp_awards (user_id, day);
