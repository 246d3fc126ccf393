CREATE TABLE pending_jobs (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL,
    payload       jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at        timestamptz NOT NULL
);
CREATE INDEX pending_jobs_by_run_at ON pending_jobs (run_at);

CREATE TABLE job_schedules (
    kind         text PRIMARY KEY,
    last_tick_at timestamptz NOT NULL
);
