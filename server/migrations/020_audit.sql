CREATE TABLE audit_entries (
    id           uuid PRIMARY KEY,
    -- The record of an action outlives the account that took it.
    actor_id     uuid REFERENCES users ON DELETE SET NULL,
    action       text NOT NULL,
    target_kind  text NOT NULL,
    target_id    uuid NOT NULL,
    target_label text NOT NULL,
    reason       text NOT NULL,
    created_at   timestamptz NOT NULL,
    search_text  text GENERATED ALWAYS AS (
        fold_text(action || ' ' || target_kind || ' ' || target_label || ' ' || reason || ' ' || target_id::text)
    ) STORED
);

CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);
CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id);
CREATE INDEX audit_entries_search ON audit_entries USING gin (search_text gin_trgm_ops);
