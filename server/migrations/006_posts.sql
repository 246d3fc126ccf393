-- With free space on its page, a changed count rewrites one row and no index.
CREATE TABLE posts (
    id            uuid PRIMARY KEY,
    author_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id     text NOT NULL,
    media         jsonb NOT NULL,
    caption       text NOT NULL,
    hashtags      text[] NOT NULL,
    audience      text NOT NULL CHECK (audience IN ('members', 'buddies')),
    status        text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    interest_mask bigint NOT NULL,
    like_count    integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    edited_at     timestamptz,
    UNIQUE (author_id, client_id)
) WITH (fillfactor = 85);
-- Both indexes cover the visibility rules, so that a page of ids needs no table access.
CREATE INDEX posts_by_time ON posts (created_at, id) INCLUDE (author_id, audience, status, interest_mask);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id) INCLUDE (audience, status);
-- A profile counts the public posts without testing each, and applies the visibility rules to the others.
CREATE INDEX posts_public ON posts (author_id) WHERE audience = 'members' AND status = 'visible';
CREATE INDEX posts_restricted ON posts (author_id) INCLUDE (id, audience, status)
    WHERE NOT (audience = 'members' AND status = 'visible');

CREATE TABLE post_hashtags (
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    tag        text COLLATE "C" NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, tag)
);
CREATE INDEX post_hashtags_by_tag ON post_hashtags (tag, created_at, post_id);

-- Ranks hashtag suggestions.
CREATE TABLE hashtags (
    tag       text COLLATE "C" PRIMARY KEY,
    use_count integer NOT NULL
);
CREATE INDEX hashtags_by_use ON hashtags (use_count DESC, tag);

CREATE TABLE likes (
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);
CREATE INDEX likes_by_post ON likes (post_id, created_at, user_id);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id  text NOT NULL,
    text       text NOT NULL,
    status     text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, post_id, client_id)
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
