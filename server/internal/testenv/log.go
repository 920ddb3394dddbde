package testenv

import (
	"strings"
	"sync"
	"testing"
)

// LogRecorder is an io.Writer that a test can read while other goroutines write.
type LogRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogRecorder returns a recorder whose text is printed if the test fails.
func NewLogRecorder(t testing.TB) *LogRecorder {
	recorder := &LogRecorder{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(recorder.String())
		}
	})
	return recorder
}

func (r *LogRecorder) Write(data []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(data)
}

func (r *LogRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}
