package testenv

import (
	"testing"
	"time"
)

// WaitTimeout bounds every wait for another goroutine or process. Only a failing test reaches it.
const WaitTimeout = 45 * time.Second

// WaitUntil calls isMet until it returns true. Unlike require.Eventually it stays on the test's goroutine,
// so isMet may use require.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	timeout := time.After(WaitTimeout)
	for !isMet() {
		select {
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", WaitTimeout, description)
		case <-time.After(20 * time.Millisecond):
		}
	}
}
