-- Search indexes every word twice: as written, for prefixes, and stemmed, for other forms of it.
CREATE TEXT SEARCH CONFIGURATION folded_words (COPY = simple);
ALTER TEXT SEARCH CONFIGURATION folded_words ALTER MAPPING FOR word, hword, hword_part WITH unaccent, simple;

CREATE FUNCTION build_search_vector(title text, summary text, body text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN setweight(to_tsvector('folded_words', title) || to_tsvector('english', fold_text(title)), 'A')
        || setweight(to_tsvector('folded_words', summary) || to_tsvector('english', fold_text(summary)), 'B')
        || to_tsvector('folded_words', body) || to_tsvector('english', fold_text(body));

-- A work is an article or a recipe. Its content is in work_revisions.
CREATE TABLE works (
    id           uuid PRIMARY KEY,
    kind         text NOT NULL CHECK (kind IN ('article', 'recipe')),
    -- The file name of imported content.
    slug         text UNIQUE,
    -- Published work outlives its author's account.
    author_id    uuid REFERENCES users ON DELETE SET NULL,
    by_editors   boolean NOT NULL,
    client_id    text NOT NULL,
    -- The moderation status. The editorial status belongs to a revision.
    status       text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    featured     boolean NOT NULL,
    last_version integer NOT NULL,
    published_at timestamptz,
    UNIQUE (author_id, client_id)
);

CREATE UNIQUE INDEX works_by_editors_client_id ON works (client_id) WHERE by_editors;
CREATE INDEX works_by_publication ON works (kind, published_at, id);

-- A work has at most one published revision and one pending revision.
CREATE TABLE work_revisions (
    id              uuid PRIMARY KEY,
    work_id         uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    -- Null while published, so that only unpublished text is deleted with an account.
    owner_id        uuid REFERENCES users ON DELETE CASCADE,
    status          text NOT NULL CHECK (status IN ('draft', 'review', 'returned', 'published', 'unpublished')),
    version         integer NOT NULL,
    content         jsonb NOT NULL,
    cover           jsonb,
    video           jsonb,
    plain_text      text NOT NULL,
    reading_minutes integer NOT NULL,
    editor_note     text,
    changed_at      timestamptz NOT NULL,
    title           text GENERATED ALWAYS AS (content->>'title') STORED,
    section         text GENERATED ALWAYS AS (content->>'section') STORED,
    episode_number  integer GENERATED ALWAYS AS ((content->>'episodeNumber')::integer) STORED,
    search_vector   tsvector GENERATED ALWAYS AS (
        CASE WHEN status = 'published' THEN build_search_vector(content->>'title', content->>'summary', plain_text) END
    ) STORED
);

CREATE UNIQUE INDEX work_revisions_by_work ON work_revisions (work_id, (status = 'published'));
CREATE UNIQUE INDEX work_revisions_episode ON work_revisions (episode_number) WHERE status = 'published';
CREATE INDEX work_revisions_by_owner ON work_revisions (owner_id);
CREATE INDEX work_revisions_by_change ON work_revisions (changed_at, work_id);
CREATE INDEX work_revisions_by_status ON work_revisions (status, changed_at, work_id);
CREATE INDEX work_revisions_search ON work_revisions USING gin (search_vector);

CREATE TABLE bookmarks (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    work_id    uuid NOT NULL REFERENCES works ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (work_id, user_id)
);

CREATE INDEX bookmarks_by_user ON bookmarks (user_id, created_at, work_id);

CREATE TABLE terpenes (
    id                 uuid PRIMARY KEY,
    name               text NOT NULL,
    aroma_segment      text NOT NULL CHECK (aroma_segment IN ('citrus', 'pine', 'herbal', 'earthy', 'spicy', 'floral')),
    aromas             text[] NOT NULL,
    also_found_in      text[] NOT NULL,
    notes              text NOT NULL,
    picture            jsonb,
    related_article_id uuid REFERENCES works ON DELETE SET NULL,
    plain_text         text NOT NULL,
    sort_index         integer GENERATED ALWAYS AS IDENTITY,
    search_vector      tsvector GENERATED ALWAYS AS (build_search_vector(name, plain_text, aroma_segment || ' terpene')) STORED
);

CREATE UNIQUE INDEX terpenes_name ON terpenes (lower(name));

CREATE TABLE cannabinoids (
    id                 uuid PRIMARY KEY,
    name               text NOT NULL,
    full_name          text NOT NULL,
    parent_id          uuid REFERENCES cannabinoids,
    conversion         text CHECK (conversion IN ('enzyme', 'heat', 'air', 'light')),
    intoxicating       boolean NOT NULL,
    notes              text NOT NULL,
    related_article_id uuid REFERENCES works ON DELETE SET NULL,
    sort_index         integer GENERATED ALWAYS AS IDENTITY,
    search_vector      tsvector GENERATED ALWAYS AS (build_search_vector(name, full_name, notes || ' cannabinoid')) STORED,
    CHECK ((parent_id IS NULL) = (conversion IS NULL))
);

CREATE UNIQUE INDEX cannabinoids_name ON cannabinoids (lower(name));

-- The words of everything that has been published, against which a misspelt search term is corrected.
CREATE TABLE search_words (
    word text COLLATE "C" PRIMARY KEY
);

CREATE INDEX search_words_similar ON search_words USING gin (word gin_trgm_ops);

CREATE TABLE safety_alerts (
    id           uuid PRIMARY KEY,
    title        text NOT NULL,
    body         text NOT NULL,
    region       text NOT NULL,
    source_title text NOT NULL,
    source_url   text NOT NULL,
    created_at   timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);

CREATE INDEX safety_alerts_by_time ON safety_alerts (created_at, id);
CREATE INDEX safety_alerts_by_expiry ON safety_alerts (expires_at);

-- What import-content has loaded. A row outlives its content, so that deleted content is not loaded again.
CREATE TABLE content_imports (
    kind text NOT NULL,
    slug text NOT NULL,
    PRIMARY KEY (kind, slug)
);
