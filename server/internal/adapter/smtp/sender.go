// Package smtp delivers mail through an SMTP relay.
package smtp

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"sepal/server/internal/mail"
)

// Config holds the relay's settings.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender is a mail.Sender that opens one connection per message.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	securityOption, found := securityOptions[config.Security]
	if !found {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send delivers message with its text and HTML as alternatives. Its errors never hold the recipient's address.
func (s *Sender) Send(ctx context.Context, message mail.Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.To(message.To) != nil {
		return errors.New("send mail: message.To is not an address")
	}
	outgoing.FromMailAddress(s.from)
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)
	outgoing.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	// The text of a SendError lists the recipients, and errors are logged.
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
