ALTER TABLE users ADD COLUMN is_ranked boolean GENERATED ALWAYS AS (
    role NOT IN ('brand', 'moderator') AND NOT hidden_from_leaderboard AND suspended_at IS NULL AND deleted_at IS NULL
) STORED;

-- Kept apart from users, where an index on xp would make each award rewrite every other index.
CREATE TABLE leaderboard_scores (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    period_start date NOT NULL,
    xp           integer NOT NULL,
    -- A copy of users.is_ranked, so that counting a rank needs no join.
    is_ranked    boolean NOT NULL,
    PRIMARY KEY (user_id, period_start)
);
CREATE INDEX leaderboard_scores_by_xp ON leaderboard_scores (period_start, xp DESC, user_id) WHERE is_ranked;

CREATE FUNCTION copy_is_ranked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE leaderboard_scores SET is_ranked = NEW.is_ranked WHERE user_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER copy_is_ranked AFTER UPDATE ON users FOR EACH ROW WHEN (OLD.is_ranked <> NEW.is_ranked)
    EXECUTE FUNCTION copy_is_ranked();

-- How many ranked scores lie in each bucket of 10 XP. A rank sums the higher buckets, so bucket 0 is not stored.
CREATE TABLE leaderboard_buckets (
    period_start date NOT NULL,
    bucket       integer NOT NULL,
    score_count  integer NOT NULL,
    PRIMARY KEY (period_start, bucket)
);

CREATE FUNCTION update_leaderboard_buckets() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_bucket integer := CASE WHEN OLD.is_ranked THEN OLD.xp / 10 ELSE 0 END;
    new_bucket integer := CASE WHEN NEW.is_ranked THEN NEW.xp / 10 ELSE 0 END;
BEGIN
    IF old_bucket = new_bucket THEN
        RETURN NULL;
    END IF;
    PERFORM pg_advisory_xact_lock(hashtext('leaderboard buckets'));
    UPDATE leaderboard_buckets SET score_count = score_count - 1 WHERE period_start = OLD.period_start AND bucket = old_bucket;
    INSERT INTO leaderboard_buckets SELECT NEW.period_start, new_bucket, 1 WHERE new_bucket > 0
    ON CONFLICT (period_start, bucket) DO UPDATE SET score_count = leaderboard_buckets.score_count + 1;
    RETURN NULL;
END
$$;
-- Deferred to the commit, so that its lock is a transaction's last: it is held briefly and cannot deadlock.
CREATE CONSTRAINT TRIGGER update_leaderboard_buckets AFTER INSERT OR UPDATE OR DELETE ON leaderboard_scores
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_leaderboard_buckets();
