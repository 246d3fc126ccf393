CREATE TABLE invites (
    code       text COLLATE "C" PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    uses       integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invites_by_owner ON invites (owner_id, expires_at);

CREATE INDEX buddy_requests_by_requester ON buddy_requests (requester_id, created_at, addressee_id);
CREATE INDEX blocks_by_blocker ON blocks (blocker_id, created_at, blocked_id);
