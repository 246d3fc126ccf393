package mail_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/mail"
)

type recordingSender struct{ message mail.Message }

func (s *recordingSender) Send(_ context.Context, message mail.Message) error {
	s.message = message
	return nil
}

func renderContent(t *testing.T, content mail.Content) mail.Message {
	t.Helper()
	sender := &recordingSender{}
	require.NoError(t, mail.Send(t.Context(), sender, "mia@example.org", content))
	return sender.message
}

func TestTextPartHoldsParagraphsCodeAndFootnoteInOrder(t *testing.T) {
	message := renderContent(t, mail.Content{Paragraphs: []string{"One.", "Two."}, Code: "123456", Footnote: "Note."})

	assert.Equal(t, "One.\n\nTwo.\n\n123456\n\nNote.\n\nSepal\n", message.Text)
}

func TestHTMLPartEscapesContent(t *testing.T) {
	message := renderContent(t, mail.Content{Paragraphs: []string{"<b>Mia</b>"}})

	assert.Contains(t, message.HTML, "&lt;b&gt;Mia&lt;/b&gt;")
}
