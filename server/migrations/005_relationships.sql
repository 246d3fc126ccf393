CREATE TABLE follows (
    follower_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Copied from users, so that a profile subtracts its inactive followers without reading the others.
    is_follower_active boolean NOT NULL DEFAULT true,
    created_at         timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_follower ON follows (follower_id, created_at, followee_id);
CREATE INDEX follows_by_followee ON follows (followee_id, created_at, follower_id);
CREATE INDEX follows_inactive ON follows (followee_id) WHERE NOT is_follower_active;

CREATE FUNCTION copy_is_follower_active() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE follows SET is_follower_active = (NEW.suspended_at IS NULL AND NEW.deleted_at IS NULL) WHERE follower_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER copy_is_follower_active AFTER UPDATE OF suspended_at, deleted_at ON users FOR EACH ROW
    EXECUTE FUNCTION copy_is_follower_active();

-- A declined request stays, so that it still looks open to the requester.
CREATE TABLE buddy_requests (
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source       text NOT NULL CHECK (source IN ('qr', 'request', 'invite')),
    declined     boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (requester_id, addressee_id),
    CHECK (requester_id <> addressee_id)
);
CREATE INDEX buddy_requests_by_addressee ON buddy_requests (addressee_id, created_at, requester_id);

-- An accepted relation has one row in each direction.
CREATE TABLE buddies (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    buddy_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, buddy_id),
    CHECK (user_id <> buddy_id)
);
CREATE INDEX buddies_by_buddy ON buddies (buddy_id, created_at, user_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);
