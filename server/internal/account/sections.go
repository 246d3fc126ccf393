package account

// section is one JSON document of the archive.
type section struct {
	name  string
	table string
	// query names each column, so that a new column is never exported by accident. It reads the account's id
	// from @user, and other members' data from the views of visibleViews.
	query string
}

const ownRevisions = `work_revisions JOIN works ON works.id = work_id
	WHERE works.author_id = @user AND (work_revisions.owner_id IS NULL OR work_revisions.owner_id = @user)`

var sections = []section{
	{"account/profile", "users", `
		SELECT id, email, pending_email, email_verified, birth_date, handle, display_name, bio, avatar_key, cover_key,
			interests, role, onboarding_step, xp, hidden_from_suggestions, hidden_from_leaderboard,
			rules_accepted_at, created_at, suspended_at
		FROM users WHERE id = @user`},
	{
		"account/consents",
		"consents",
		`SELECT kind, granted, changed_at FROM consents WHERE user_id = @user ORDER BY kind`,
	},
	{"account/sessions", "sessions", `SELECT expires_at FROM sessions WHERE user_id = @user ORDER BY expires_at`},
	{
		"account/sign-in-providers",
		"identities",
		`SELECT provider, subject, created_at FROM identities WHERE user_id = @user`,
	},
	{"account/notification-settings", "notification_settings", `
		SELECT muted_topics, show_names, social_paused_at, social_paused_until
		FROM notification_settings WHERE user_id = @user`},

	{"content/posts", "posts", `
		SELECT id, caption, hashtags, media, spot_id, audience, status, like_count, comment_count, created_at, edited_at
		FROM posts WHERE author_id = @user ORDER BY created_at`},
	{
		"content/comments",
		"comments",
		`SELECT post_id, text, status, created_at FROM comments WHERE author_id = @user ORDER BY created_at`,
	},
	{"content/stories", "stories", `
		SELECT id, media, shared_kind, shared_id, audience, status, created_at
		FROM stories WHERE author_id = @user ORDER BY created_at`},
	{"content/story-tags", "story_tags", `
		SELECT story_id, handle, x, y, style
		FROM story_tags JOIN stories ON stories.id = story_id JOIN members ON members.id = user_id
		WHERE author_id = @user ORDER BY created_at, z_index`},
	{"content/spots", "spots", `
		SELECT id, type, name, description, address, city, lat, lon, audience, status, created_at
		FROM spots WHERE author_id = @user ORDER BY created_at`},
	{"content/products", "products", `
		SELECT id, name, category, description, image_key, promoted, status, created_at
		FROM products WHERE author_id = @user ORDER BY created_at`},
	{"content/articles-and-recipes", "work_revisions", `
		SELECT work_id AS id, kind, work_revisions.status, content, cover, editor_note, changed_at, published_at
		FROM ` + ownRevisions + ` ORDER BY changed_at`},

	// A pending membership is a direct chat that the other member has opened but not written in.
	{"chats/chats", "chat_members", `
		SELECT chat_id AS id, type, name, handle AS with_handle, is_admin, muted, joined_at, seen_at
		FROM chat_members JOIN chats ON chats.id = chat_id
		LEFT JOIN members ON members.id = CASE user_id WHEN first_user_id THEN second_user_id ELSE first_user_id END
		WHERE user_id = @user AND state <> 'pending' ORDER BY joined_at`},
	{"chats/messages", "messages", `
		SELECT chat_id, text, card_kind, card_id, created_at
		FROM messages WHERE author_id = @user AND NOT deleted_for_all ORDER BY chat_id, sequence_number`},

	{"people/following", "follows", `
		SELECT handle, created_at FROM follows JOIN members ON id = followee_id WHERE follower_id = @user ORDER BY created_at`},
	{"people/followers", "follows", `
		SELECT handle, created_at FROM follows JOIN members ON id = follower_id WHERE followee_id = @user ORDER BY created_at`},
	{"people/buddies", "buddies", `
		SELECT handle, created_at FROM buddies JOIN members ON id = buddy_id WHERE user_id = @user ORDER BY created_at`},
	// A decline is silent, so a sent request has no "declined" column.
	{"people/sent-requests", "buddy_requests", `
		SELECT handle, source, created_at
		FROM buddy_requests JOIN members ON id = addressee_id WHERE requester_id = @user ORDER BY created_at`},
	{"people/received-requests", "buddy_requests", `
		SELECT handle, source, declined, created_at
		FROM buddy_requests JOIN members ON id = requester_id WHERE addressee_id = @user ORDER BY created_at`},
	{"people/blocked", "blocks", `SELECT handle, created_at FROM blocked_members ORDER BY created_at`},
	{"people/invitations", "invites", `SELECT uses, expires_at FROM invites WHERE owner_id = @user ORDER BY expires_at`},

	{"activity/likes", "likes", `SELECT post_id, created_at FROM likes WHERE user_id = @user ORDER BY created_at`},
	{
		"activity/story-views",
		"story_views",
		`SELECT story_id, hearted, viewed_at FROM story_views WHERE viewer_id = @user ORDER BY viewed_at`,
	},
	{"activity/bookmarks", "bookmarks", `
		SELECT bookmarks.work_id AS id, title, created_at
		FROM bookmarks LEFT JOIN readable_works ON readable_works.id = bookmarks.work_id
		WHERE user_id = @user ORDER BY created_at`},
	{"activity/notifications", "notifications", `
		SELECT kind, title, read, created_at FROM notifications WHERE recipient_id = @user ORDER BY created_at`},
	{"activity/daily-answers", "daily_answers", `
		SELECT day, option_index, correct, answered_at FROM daily_answers WHERE user_id = @user ORDER BY day`},
	{"activity/quiz-answers", "category_answers", `
		SELECT text AS question, solved, answered_at
		FROM category_answers JOIN quiz_questions ON id = question_id WHERE user_id = @user ORDER BY answered_at`},
	{"activity/xp", "xp_awards", `SELECT day, source, amount FROM xp_awards WHERE user_id = @user ORDER BY day`},

	{"safety/reports", "reports", `
		SELECT target_kind, target_id, reason, note, created_at FROM reports WHERE reporter_id = @user ORDER BY created_at`},
	{"safety/decisions", "moderation_notices", `
		SELECT kind, reason, granted_role, item_name, reversed,
			appeal_status, appeal_text, appeal_response, appealed_at, created_at
		FROM moderation_notices WHERE recipient_id = @user ORDER BY created_at`},
}
