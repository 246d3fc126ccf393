// Package standin holds in-memory replacements of outside services, for the dev entry and for tests.
package standin

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"

	"sepal/server/internal/mail"
)

// Mailer keeps mail in memory and prints it.
type Mailer struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []mail.Message
}

// NewMailer returns a Mailer that prints each message to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output}
}

// Send implements mail.Sender.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.output, "\n--- Mail to %s: %s\n%s\n---\n", message.To, message.Subject, message.Text)
	return err
}

// ListMessages returns the mail sent to an address, newest first.
func (m *Mailer) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var matches []mail.Message
	for _, message := range slices.Backward(m.messages) {
		if strings.EqualFold(message.To, address) {
			matches = append(matches, message)
		}
	}
	return matches
}
