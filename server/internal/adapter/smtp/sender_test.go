package smtp_test

import (
	"io"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/adapter/smtp"
	"sepal/server/internal/mail"
)

const (
	knownRecipient   = "mia@example.org"
	unknownRecipient = "nobody@example.org"
)

// relaySession accepts mail for knownRecipient and passes its source to received.
type relaySession struct{ received chan<- string }

func (relaySession) Mail(string, *gosmtp.MailOptions) error { return nil }
func (relaySession) Reset()                                 {}
func (relaySession) Logout() error                          { return nil }

func (relaySession) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	if recipient != knownRecipient {
		return &gosmtp.SMTPError{Code: 550, Message: recipient + " is unknown"}
	}
	return nil
}

func (s relaySession) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	s.received <- string(source)
	return err
}

// startRelay starts a local relay without TLS and returns a sender for it.
func startRelay(t *testing.T, security string) (*smtp.Sender, <-chan string) {
	t.Helper()
	received := make(chan string, 1)
	relay := gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) {
		return relaySession{received: received}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = relay.Serve(listener) }()
	t.Cleanup(func() { relay.Close() })

	sender, err := smtp.NewSender(smtp.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: security,
		From:     "Sepal <hello@example.org>",
	})
	require.NoError(t, err)
	return sender, received
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	sender, received := startRelay(t, "none")

	err := sender.Send(
		t.Context(),
		mail.Message{To: knownRecipient, Subject: "Hello", Text: "Plain", HTML: "<p>Rich</p>"},
	)

	require.NoError(t, err)
	source := <-received
	for _, expected := range []string{`From: "Sepal" <hello@example.org>`, "Subject: Hello", "Plain", "<p>Rich</p>"} {
		assert.Contains(t, source, expected)
	}
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	sender, received := startRelay(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: knownRecipient, Subject: "Hello\r\nX-Added: yes"}))

	parsed, err := netmail.ReadMessage(strings.NewReader(<-received))
	require.NoError(t, err)
	assert.Empty(t, parsed.Header.Get("X-Added"))
}

func TestRefusalOmitsRecipient(t *testing.T) {
	sender, _ := startRelay(t, "none")

	err := sender.Send(t.Context(), mail.Message{To: unknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownRecipient)
}

func TestStartTLSRefusesUnencryptedRelay(t *testing.T) {
	sender, _ := startRelay(t, "starttls")

	err := sender.Send(t.Context(), mail.Message{To: knownRecipient})

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestNewSenderNamesUnknownSecurity(t *testing.T) {
	_, err := smtp.NewSender(smtp.Config{Host: "127.0.0.1", Security: "ssl", From: "hello@example.org"})

	assert.ErrorContains(t, err, `SMTP_SECURITY is "ssl"`)
}
