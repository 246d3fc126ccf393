package visibility_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

// createDirectChatID returns the viewer's chat with the owner, which holds a message from the owner.
func (f fixture) createDirectChatID(t *testing.T) string {
	return f.owner.SendMessage(t, f.owner.OpenDirectChat(t, f.viewer.ID).ID, "Hello").ChatID.String()
}

// createGroupID returns a group of the viewer, in which the owner has mentioned the viewer.
func (f fixture) createGroupID(t *testing.T) string {
	return f.owner.SendMessage(t, f.viewer.CreateGroup(t, f.owner.ID).ID, "@"+f.viewer.Handle).ChatID.String()
}

// shareCard has the viewer send a card to the third member, and returns the path of their chat.
func (f fixture) shareCard(t *testing.T, kind openapi.ContentKind, id uuid.UUID) string {
	chat := f.viewer.OpenDirectChat(t, f.third.ID)
	f.viewer.ShareCard(t, openapi.ContentRef{Kind: kind, ID: id}, chat.ID)
	return "/chats/" + chat.ID.String()
}

var chatSurfaces = []surface{
	{"direct chat in the list", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats", f.createDirectChatID(t))
	}},
	{"direct chat history", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats/"+f.createDirectChatID(t)+"/messages", "items")
	}},
	{"opening a direct chat", false, func(t *testing.T, f fixture) probe {
		return f.probeWrite(t, http.MethodPost, "/chats", apptest.JSON{"type": "direct", "memberIds": []any{f.owner.ID}})
	}},
	{"sending a direct message", false, func(t *testing.T, f fixture) probe {
		return f.probeWrite(
			t,
			http.MethodPost,
			"/messages",
			apptest.JSON{"chatId": f.createDirectChatID(t), "clientId": "c1", "text": "Hi"},
		)
	}},
	{"group preview", false, func(t *testing.T, f fixture) probe {
		f.createGroupID(t)
		return f.probeRead(t, "/chats", f.owner.ID.String())
	}},
	{"group members and seen marks", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats/"+f.createGroupID(t), f.owner.ID.String())
	}},
	{"group history", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats/"+f.createGroupID(t)+"/messages", f.owner.ID.String())
	}},
	{"group catch-up", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats/"+f.createGroupID(t)+"/changes?after=0", f.owner.ID.String())
	}},
	{"unread chats", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats?filter=unread", f.createGroupID(t))
	}},
	{"chats with tags", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/chats?filter=tags", f.createGroupID(t))
	}},
	{"card of the owner's post in another chat", true, func(t *testing.T, f fixture) probe {
		post := f.owner.CreatePost(t, apptest.WithBuddiesAudience)
		return f.probeRead(t, f.shareCard(t, openapi.ContentKindPost, post.ID)+"/messages", "preview")
	}},
}
