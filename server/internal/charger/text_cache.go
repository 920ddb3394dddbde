package charger

import (
	"strings"
	"sync"
)

// maxCachedTextCount is over ten times the distinct names, addresses or positions of a real snapshot.
const maxCachedTextCount = 100_000

// memoize caches compute, which must be pure, for the life of the process. Nearly all text of a snapshot was in
// the previous one, and formatting it again would be the largest cost of a poll.
func memoize[Result any](compute func(string) Result) func(string) Result {
	var mutex sync.Mutex
	results := map[string]Result{}
	return func(text string) Result {
		mutex.Lock()
		defer mutex.Unlock()
		result, isCached := results[text]
		if isCached {
			return result
		}
		if len(results) >= maxCachedTextCount {
			clear(results)
		}
		// text can share its memory with the whole feed file.
		text = strings.Clone(text)
		results[text] = compute(text)
		return results[text]
	}
}
