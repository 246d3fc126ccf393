package faulttest

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/emersion/go-smtp"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

const bucketName = "media"

// startRedis starts an empty redis-server, or miniredis where that program is not installed.
func startRedis(t *testing.T) endpoint {
	program, err := exec.LookPath("redis-server")
	if err != nil {
		return endpoint{"tcp", miniredis.RunT(t).Addr()}
	}
	// The path of t.TempDir can exceed the length limit of a socket path.
	directory, err := os.MkdirTemp("", "sepal-redis-")
	require.NoError(t, err)
	socketPath := filepath.Join(directory, "socket")
	command := exec.CommandContext(
		t.Context(),
		program,
		"--port",
		"0",
		"--unixsocket",
		socketPath,
		"--dir",
		directory,
		"--save",
		"",
	)
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		_ = command.Wait()
		_ = os.RemoveAll(directory)
	})
	WaitUntil(t, "redis-server listens", func() bool {
		_, err := os.Stat(socketPath)
		return err == nil
	})
	return endpoint{"unix", socketPath}
}

// mailSink is an SMTP session that counts the messages it accepts.
type mailSink struct{ messageCount *atomic.Int64 }

func (mailSink) Mail(string, *smtp.MailOptions) error { return nil }
func (mailSink) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (mailSink) Reset()                               {}
func (mailSink) Logout() error                        { return nil }

func (s mailSink) Data(io.Reader) error {
	s.messageCount.Add(1)
	return nil
}

func startMailSink(t *testing.T, messageCount *atomic.Int64) endpoint {
	server := smtp.NewServer(
		smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return mailSink{messageCount}, nil }),
	)
	listener := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	return endpoint{"tcp", listener.Addr().String()}
}

// startPushSink starts a push service that counts requests of one message each.
func startPushSink(t *testing.T, messageCount *atomic.Int64) endpoint {
	routes := http.NewServeMux()
	routes.HandleFunc("POST /send", func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(writer, `{"data":[{"status":"ok","id":"%d"}]}`, messageCount.Add(1))
	})
	routes.HandleFunc(
		"POST /getReceipts",
		func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, `{"data":{}}`) },
	)
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return endpoint{"tcp", server.Listener.Addr().String()}
}

// startObjectStore returns the URL of an S3 simulator that refuses new objects while isFull is set.
func startObjectStore(t *testing.T, isFull *atomic.Bool) string {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	store := gofakes3.New(backend).Server()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodPut && isFull.Load() {
			writer.WriteHeader(http.StatusInsufficientStorage)
			return
		}
		store.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	return server.URL
}
