CREATE TABLE stories (
    id          uuid PRIMARY KEY,
    author_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id   text NOT NULL,
    media       jsonb,
    shared_kind text,
    shared_id   uuid,
    audience    text NOT NULL CHECK (audience IN ('members', 'buddies')),
    status      text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL,
    UNIQUE (author_id, client_id),
    CHECK ((shared_kind IS NULL) = (shared_id IS NULL)),
    CHECK ((media IS NULL) <> (shared_id IS NULL))
);
-- Serves the rail, a member's active stories and the archive.
CREATE INDEX stories_by_author ON stories (author_id, expires_at, id);

CREATE TABLE story_tags (
    story_id uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    x        double precision NOT NULL CHECK (x BETWEEN 0 AND 1),
    y        double precision NOT NULL CHECK (y BETWEEN 0 AND 1),
    z_index  integer NOT NULL,
    style    text NOT NULL CHECK (style IN ('light', 'dark', 'colour')),
    PRIMARY KEY (story_id, user_id)
);
CREATE INDEX story_tags_by_user ON story_tags (user_id);

-- The author has a row too, which marks the story as seen but is neither listed nor counted.
CREATE TABLE story_views (
    story_id  uuid NOT NULL REFERENCES stories ON DELETE CASCADE,
    viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hearted   boolean NOT NULL,
    viewed_at timestamptz NOT NULL,
    PRIMARY KEY (viewer_id, story_id)
);
CREATE INDEX story_views_by_story ON story_views (story_id, viewed_at, viewer_id) INCLUDE (hearted);
