package httpapi

import (
	"errors"
	"io"
	"net/http"
	"os"
	"time"

	"sepal/server/internal/apperror"
)

// minBodyBytesPerSecond is below the speed of a throttled mobile connection.
const minBodyBytesPerSecond = 1024

var errBodyTimeout = apperror.New(apperror.Timeout, "request_timeout", "That took too long to send. Please try again.")

// LimitSlowBodies ends a request whose body stalls for timeout, or falls that far behind minBodyBytesPerSecond.
// http.Server's ReadTimeout would also end a long upload that progresses.
func LimitSlowBodies(next http.Handler, timeout time.Duration) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Body == http.NoBody {
			next.ServeHTTP(writer, request)
			return
		}
		body := &deadlineBody{ReadCloser: request.Body, controller: http.NewResponseController(writer), timeout: timeout}
		// net/http drains a body that the handler ignores, so the deadline cannot wait for the first Read.
		if err := body.setDeadline(time.Now().Add(timeout)); err != nil {
			panic(http.ErrAbortHandler)
		}
		limitedRequest := *request
		limitedRequest.Body = body
		next.ServeHTTP(writer, &limitedRequest)
	})
}

// deadlineBody extends the connection's read deadline in proportion to the bytes received.
type deadlineBody struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration
	deadline   time.Time
}

func (b *deadlineBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return byteCount, errBodyTimeout
	}
	if err != nil {
		return byteCount, err // At io.EOF, net/http clears the deadline.
	}
	remaining := time.Until(b.deadline) + time.Duration(byteCount)*time.Second/minBodyBytesPerSecond
	return byteCount, b.setDeadline(time.Now().Add(min(remaining, b.timeout)))
}

func (b *deadlineBody) setDeadline(deadline time.Time) error {
	b.deadline = deadline
	return b.controller.SetReadDeadline(deadline)
}
