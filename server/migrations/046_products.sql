CREATE TABLE products (
    id          uuid PRIMARY KEY,
    author_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id   text NOT NULL,
    name        text NOT NULL,
    category    text NOT NULL,
    description text NOT NULL,
    image_key   text NOT NULL,
    promoted    boolean NOT NULL DEFAULT false,
    status      text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    created_at  timestamptz NOT NULL,
    UNIQUE (author_id, client_id)
);
CREATE INDEX products_by_author ON products (author_id, created_at, id);
CREATE INDEX products_by_time ON products (created_at, id);
CREATE INDEX products_search ON products USING gin (fold_text(name) gin_trgm_ops);
