/** The most characters in a message. */
export const MAX_MESSAGE_CHARACTERS = 4000;

/** The most characters in a group's name. */
export const MAX_GROUP_NAME_CHARACTERS = 50;

/** The most members of a group, its admin included. */
export const MAX_GROUP_MEMBER_COUNT = 50;

/** The most chats that one share reaches. */
export const MAX_SHARE_CHAT_COUNT = 10;
