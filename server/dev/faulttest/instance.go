package faulttest

import (
	"io"
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
)

// instanceVariable makes the test binary run as a server, which saves building a second binary.
const instanceVariable = "SEPAL_TEST_INSTANCE"

var listeningPattern = regexp.MustCompile(`"address":"(.+?)","metricsAddress":"(.+?)"`)

// RunMain is the body of TestMain. It runs main in the process of an Instance, and the tests otherwise.
func RunMain(m *testing.M, main func()) {
	if os.Getenv(instanceVariable) != "" {
		main()
		return
	}
	m.Run()
}

// Instance is one process of `sepal serve`.
type Instance struct {
	Logs *apptest.LogBuffer

	command    *exec.Cmd
	exited     chan struct{}
	apiURL     *url.URL
	metricsURL string
}

func launchInstance(t *testing.T, environment []string) *Instance {
	program, err := os.Executable()
	require.NoError(t, err)
	instance := &Instance{
		Logs:    &apptest.LogBuffer{},
		command: exec.CommandContext(t.Context(), program, "serve"),
		exited:  make(chan struct{}),
	}
	instance.command.Env = append([]string{instanceVariable + "=true"}, environment...)
	instance.command.Stderr = io.MultiWriter(instance.Logs, t.Output())
	require.NoError(t, instance.command.Start())
	go func() {
		_ = instance.command.Wait()
		close(instance.exited)
	}()
	t.Cleanup(func() {
		<-instance.exited
		assert.NotContains(t, instance.Logs.String(), "DATA RACE")
	})
	return instance
}

func (i *Instance) waitUntilListening(t *testing.T) {
	t.Helper()
	WaitUntil(
		t,
		"the instance listens",
		func() bool { return i.hasExited() || listeningPattern.MatchString(i.Logs.String()) },
	)
	require.False(t, i.hasExited(), "the instance exited at start-up")
	addresses := listeningPattern.FindStringSubmatch(i.Logs.String())
	i.apiURL, i.metricsURL = &url.URL{Scheme: "http", Host: addresses[1]}, "http://"+addresses[2]+"/metrics"
}

func (i *Instance) hasExited() bool {
	select {
	case <-i.exited:
		return true
	default:
		return false
	}
}

// SendSignal sends signal to the process.
func (i *Instance) SendSignal(t *testing.T, signal os.Signal) {
	t.Helper()
	require.NoError(t, i.command.Process.Signal(signal))
}

// WaitForExit returns the exit code of the process, which is -1 if a signal killed it.
func (i *Instance) WaitForExit(t *testing.T) int {
	t.Helper()
	WaitUntil(t, "the instance exits", i.hasExited)
	return i.command.ProcessState.ExitCode()
}

// ScrapeMetrics returns the text of the instance's Prometheus endpoint.
func (i *Instance) ScrapeMetrics(t *testing.T) string {
	t.Helper()
	response, err := http.Get(i.metricsURL)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}
