-- A case gathers the reports and term matches of one target. The target has no foreign key: the case outlives it.
CREATE TABLE moderation_cases (
    id              uuid PRIMARY KEY,
    target_kind     text NOT NULL,
    target_id       uuid NOT NULL,
    -- Deleting the account must not destroy the evidence.
    author_id       uuid REFERENCES users ON DELETE SET NULL,
    priority        integer NOT NULL,
    reasons         jsonb NOT NULL DEFAULT '[]',
    matched_terms   text[] NOT NULL DEFAULT '{}',
    report_count    integer NOT NULL DEFAULT 0,
    outcome         text CHECK (outcome IN ('dismiss', 'warn', 'remove', 'suspend', 'restore')),
    decider_id      uuid REFERENCES users ON DELETE SET NULL,
    decision_reason text NOT NULL DEFAULT '',
    copies_erased   boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL,
    closed_at       timestamptz,
    CHECK ((outcome IS NULL) = (closed_at IS NULL))
);

CREATE UNIQUE INDEX moderation_cases_open_target ON moderation_cases (target_id) WHERE closed_at IS NULL;
CREATE INDEX moderation_cases_queue ON moderation_cases (priority, created_at, id) WHERE closed_at IS NULL;
CREATE INDEX moderation_cases_by_closing ON moderation_cases (closed_at, id) WHERE closed_at IS NOT NULL;
CREATE INDEX moderation_cases_with_copies ON moderation_cases (closed_at) WHERE NOT copies_erased;
CREATE INDEX moderation_cases_by_author ON moderation_cases (author_id);
CREATE INDEX moderation_cases_by_decider ON moderation_cases (decider_id);

-- One row for each version of the target that was reported or matched a term.
CREATE TABLE case_copies (
    id         uuid PRIMARY KEY,
    case_id    uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
    text       text NOT NULL,
    media      jsonb,
    created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX case_copies_distinct ON case_copies (case_id, md5(text), md5(COALESCE(media::text, '')));
CREATE INDEX case_copies_search ON case_copies USING gin (fold_text(text) gin_trgm_ops);

CREATE TABLE reports (
    id          uuid PRIMARY KEY,
    case_id     uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_kind text NOT NULL,
    target_id   uuid NOT NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'harassment', 'illegal_sale', 'minor', 'other')),
    note        text NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (case_id, reporter_id)
);

CREATE INDEX reports_by_reporter ON reports (reporter_id, target_id);

-- A decision as its member reads it, with the one appeal that it may have.
CREATE TABLE moderation_notices (
    id                uuid PRIMARY KEY,
    recipient_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    case_id           uuid REFERENCES moderation_cases ON DELETE SET NULL,
    kind              text NOT NULL,
    reason            text NOT NULL,
    granted_role      text,
    -- The spot or product of a decision without a case.
    item_kind         text,
    item_name         text NOT NULL DEFAULT '',
    reversed          boolean NOT NULL,
    appeal_status     text CHECK (appeal_status IN ('open', 'upheld', 'overturned')),
    appeal_text       text NOT NULL,
    appeal_response   text NOT NULL,
    appealed_at       timestamptz,
    appeal_decided_at timestamptz,
    created_at        timestamptz NOT NULL,
    CHECK ((appeal_status IS NULL) = (appealed_at IS NULL))
);

CREATE INDEX moderation_notices_by_recipient ON moderation_notices (recipient_id, created_at, id);
CREATE INDEX moderation_notices_by_case ON moderation_notices (case_id);
CREATE INDEX moderation_notices_by_appeal ON moderation_notices ((appeal_status = 'open'), appealed_at, id);
CREATE INDEX moderation_notices_search ON moderation_notices USING gin (fold_text(appeal_text) gin_trgm_ops);

CREATE TABLE moderation_terms (
    id          uuid PRIMARY KEY,
    term        text NOT NULL,
    -- The words of the term, without case and accents, separated by single spaces.
    folded_term text NOT NULL UNIQUE,
    created_at  timestamptz NOT NULL
);

CREATE INDEX moderation_terms_by_first_word ON moderation_terms (split_part(folded_term, ' ', 1));
CREATE INDEX moderation_terms_by_time ON moderation_terms (created_at, id);

-- evidence: the case holder_id keeps the file for staff. withheld: the content holder_id is hidden or removed.
CREATE TABLE media_holds (
    holder_id uuid NOT NULL,
    key       text COLLATE "C" NOT NULL REFERENCES media ON DELETE CASCADE,
    purpose   text NOT NULL CHECK (purpose IN ('evidence', 'withheld')),
    PRIMARY KEY (holder_id, key)
);

CREATE INDEX media_holds_by_key ON media_holds (key, purpose);

CREATE INDEX users_by_time ON users (created_at, id);
CREATE INDEX users_by_role ON users (role, created_at, id) WHERE handle IS NOT NULL AND deleted_at IS NULL;
