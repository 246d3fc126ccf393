CREATE TABLE chats (
    id                     uuid PRIMARY KEY,
    type                   text NOT NULL CHECK (type IN ('direct', 'group')),
    -- The pair of a direct chat, in id order.
    first_user_id          uuid REFERENCES users ON DELETE CASCADE,
    second_user_id         uuid REFERENCES users ON DELETE CASCADE,
    -- A group outlives its creator.
    creator_id             uuid REFERENCES users ON DELETE SET NULL,
    client_id              text,
    name                   text NOT NULL,
    image_key              text COLLATE "C" REFERENCES media ON DELETE SET NULL,
    change_sequence_number bigint NOT NULL,
    created_at             timestamptz NOT NULL,
    UNIQUE (first_user_id, second_user_id),
    UNIQUE (creator_id, client_id),
    CHECK (first_user_id < second_user_id)
) WITH (fillfactor = 80);
CREATE INDEX chats_by_second_user ON chats (second_user_id);
CREATE INDEX chats_by_image ON chats (image_key) WHERE image_key IS NOT NULL;

CREATE TABLE chat_members (
    chat_id                   uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    user_id                   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state                     text NOT NULL CHECK (state IN ('pending', 'requested', 'declined', 'accepted')),
    is_admin                  boolean NOT NULL,
    muted                     boolean NOT NULL,
    joined_sequence_number    bigint NOT NULL,
    last_seen_sequence_number bigint NOT NULL,
    seen_at                   timestamptz NOT NULL,
    -- Kept per member, so that a blocked sender does not reorder the list.
    last_activity_at          timestamptz NOT NULL,
    joined_at                 timestamptz NOT NULL,
    PRIMARY KEY (chat_id, user_id)
) WITH (fillfactor = 80);
-- Without last_activity_at, so that a message to 50 members updates their rows and no index.
CREATE INDEX chat_members_by_user ON chat_members (user_id);

CREATE TABLE messages (
    id                     uuid PRIMARY KEY,
    chat_id                uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    -- The erased messages of a deleted account stay, so that a phone that was offline learns to drop them.
    author_id              uuid REFERENCES users ON DELETE SET NULL,
    client_id              text NOT NULL,
    text                   text NOT NULL,
    card_kind              text,
    card_id                uuid,
    is_story_tag           boolean NOT NULL,
    deleted_for_all        boolean NOT NULL,
    status                 text NOT NULL CHECK (status IN ('visible', 'hidden', 'removed')),
    sequence_number        bigint NOT NULL,
    change_sequence_number bigint NOT NULL,
    created_at             timestamptz NOT NULL,
    UNIQUE (author_id, chat_id, client_id),
    CHECK ((card_kind IS NULL) = (card_id IS NULL))
);
CREATE INDEX messages_by_sequence ON messages (chat_id, sequence_number);
CREATE INDEX messages_by_change ON messages (chat_id, change_sequence_number);

-- A mention in a message, or a tag in the story on its card.
CREATE TABLE message_tags (
    message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    chat_id    uuid NOT NULL,
    PRIMARY KEY (message_id, user_id)
);
CREATE INDEX message_tags_by_user ON message_tags (user_id, chat_id);
