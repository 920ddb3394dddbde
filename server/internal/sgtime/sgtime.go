// Package sgtime provides Singapore time, whatever the host's time zone.
package sgtime

import "time"

// Location is UTC+8. Singapore has no daylight saving time, so a fixed offset needs no zone database.
var Location = time.FixedZone("SGT", 8*60*60)
