CREATE TABLE media (
    key              text COLLATE "C" PRIMARY KEY,
    -- Null for editorial content, which belongs to no account.
    owner_id         uuid REFERENCES users ON DELETE CASCADE,
    type             text NOT NULL CHECK (type IN ('image', 'video')),
    width            integer NOT NULL,
    height           integer NOT NULL,
    duration_sec     double precision,
    attachment_count integer NOT NULL DEFAULT 0 CHECK (attachment_count >= 0),
    -- Set when the last attachment goes: the file is no longer served and waits for deletion.
    detached         boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL
);
CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_unattached ON media (created_at) WHERE attachment_count = 0;
