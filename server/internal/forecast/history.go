package forecast

import (
	"time"

	"kosong/internal/charger"
	"kosong/internal/pattern"
)

// connectorCurrents are the currents that a connector can have. Each has its own turnover and profile.
var connectorCurrents = [...]charger.Current{charger.CurrentAC, charger.CurrentDC}

// profiles holds a profile for each of connectorCurrents.
type profiles [len(connectorCurrents)]*profile

func newNationalProfiles(weeks *pattern.Weeks) profiles {
	var national profiles
	for index, current := range connectorCurrents {
		national[index] = newNationalProfile(weeks.GetWeek(current))
	}
	return national
}

// history is everything that the model knows about one charger's past.
type history struct {
	charger  profiles
	national profiles
}

// newHistory builds the history from the charger's pattern sums, which cover historyDuration.
// It returns false if the connectors that current selects have under a week of history.
func newHistory(weeks *pattern.Weeks, historyDuration time.Duration, current charger.Current, national profiles) (history, bool) {
	if historyDuration < weekDuration || !hasEveryWeekday(weeks.GetWeek(current)) {
		return history{}, false
	}
	result := history{national: national}
	for index, connectorCurrent := range connectorCurrents {
		result.charger[index] = newChargerProfile(weeks.GetWeek(connectorCurrent), historyDuration)
	}
	return result, true
}

// hasEveryWeekday is false for a charger that has been listed for weeks but began to report only days ago.
func hasEveryWeekday(week *pattern.Week) bool {
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if countSamples(week, weekday) == 0 {
			return false
		}
	}
	return true
}
