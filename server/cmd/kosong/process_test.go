package main

import (
	"crypto/rand"
	"maps"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kosong/internal/testenv"
)

// The tests run the command in a child process by starting the test binary with this variable set.
const runMainVariable = "KOSONG_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

type process struct {
	*exec.Cmd
	output *testenv.LogRecorder
}

// startProcess runs kosong with environment. Of the test's own settings, it inherits only PostgreSQL's.
func startProcess(t *testing.T, environment map[string]string, args ...string) *process {
	t.Helper()
	p := &process{Cmd: exec.CommandContext(t.Context(), os.Args[0], args...), output: testenv.NewLogRecorder(t)}
	p.Env = []string{runMainVariable + "=1", "HOME=" + os.Getenv("HOME")}
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") {
			p.Env = append(p.Env, variable)
		}
	}
	for name, value := range environment {
		p.Env = append(p.Env, name+"="+value)
	}
	p.Stdout, p.Stderr = p.output, p.output
	require.NoError(t, p.Start())
	t.Cleanup(func() { _ = p.Wait() })
	return p
}

// runProcess runs kosong to its end.
func runProcess(t *testing.T, environment map[string]string, args ...string) (output string, err error) {
	t.Helper()
	p := startProcess(t, environment, args...)
	err = p.Wait()
	return p.output.String(), err
}

// startServer runs `kosong serve` with its own Redis and HTTP address, and waits until it accepts connections.
func startServer(t *testing.T, environment map[string]string, args ...string) (*process, *testenv.APIClient) {
	t.Helper()
	serverEnvironment := map[string]string{"REDIS_URL": testenv.StartRedis(t).URL, "JWT_SECRET": rand.Text() + rand.Text()}
	address := testenv.FindFreeAddress(t)
	serverEnvironment["HTTP_ADDR"] = address
	maps.Copy(serverEnvironment, environment)
	server := startProcess(t, serverEnvironment, append([]string{"serve"}, args...)...)
	testenv.WaitUntil(t, "the server accepts connections", func() bool { return testenv.IsListening(address) })
	return server, testenv.NewAPIClient(t, "http://"+address)
}
