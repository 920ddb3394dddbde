package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
)

type site = ltatest.Site

// ruleCase subscribes after its first snapshot and applies the others five minutes apart, from 14:35.
type ruleCase struct {
	current        charger.Current
	snapshots      []site
	expectedBodies []string
}

func runRuleCases(t *testing.T, kind alert.Kind, cases map[string]ruleCase) {
	t.Parallel()
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, testCase.snapshots[0])
			f.putSubscription(kind, testCase.current)

			f.applySites(testCase.snapshots[1:]...)

			assert.ElementsMatch(t, testCase.expectedBodies, f.listPendingBodies())
		})
	}
}

func TestNotifyFree(t *testing.T) {
	runRuleCases(t, alert.KindNotifyFree, map[string]ruleCase{
		"fires only for the first free stall": {
			snapshots:      []site{{AC: "00"}, {AC: "10"}, {AC: "00"}, {AC: "01"}},
			expectedBodies: []string{"A stall came free at 14:35."},
		},
		"fires on full, unknown, free": {
			snapshots:      []site{{AC: "0"}, {AC: "?"}, {AC: "1"}},
			expectedBodies: []string{"A stall came free at 14:40."},
		},
		"ignores a free AC stall for a DC driver": {
			current:        charger.CurrentDC,
			snapshots:      []site{{AC: "0", DC: "0"}, {AC: "1", DC: "0"}, {AC: "1", DC: "1"}},
			expectedBodies: []string{"A DC stall came free at 14:40."},
		},
		"ignores a free DC stall for an AC driver": {
			current:        charger.CurrentAC,
			snapshots:      []site{{AC: "0", DC: "1"}, {AC: "0", DC: "1"}, {AC: "1", DC: "1"}},
			expectedBodies: []string{"An AC stall came free at 14:40."},
		},
		"is silent while the charger is full or absent": {snapshots: []site{{AC: "0"}, {AC: "0"}, {}}},
	})
}

func TestLastFree(t *testing.T) {
	runRuleCases(t, alert.KindLastFree, map[string]ruleCase{
		"fires on a drop to one": {
			snapshots:      []site{{AC: "111"}, {AC: "100"}, {AC: "100"}},
			expectedBodies: []string{"Only one stall was left at 14:35."},
		},
		"fires when one connector is taken and another turns unknown": {
			snapshots:      []site{{AC: "111"}, {AC: "10?"}},
			expectedBodies: []string{"Only one stall was left at 14:35."},
		},
		"follows the current": {
			current:        charger.CurrentDC,
			snapshots:      []site{{AC: "11", DC: "11"}, {AC: "10", DC: "11"}, {AC: "11", DC: "10"}},
			expectedBodies: []string{"Only one DC stall was left at 14:40."},
		},
		"is silent on a drop to two":                                                     {snapshots: []site{{AC: "111"}, {AC: "110"}}},
		"is silent on a drop to zero":                                                    {snapshots: []site{{AC: "11"}, {AC: "00"}}},
		"is silent on a rise to one":                                                     {snapshots: []site{{AC: "00"}, {AC: "10"}}},
		"is silent when connectors turn unknown":                                         {snapshots: []site{{AC: "111"}, {AC: "1??"}}},
		"is silent when a connector is delisted":                                         {snapshots: []site{{AC: "11"}, {AC: "1"}}},
		"is silent when an outage ends":                                                  {snapshots: []site{{AC: "11"}, {AC: "??"}, {AC: "10"}}},
		"is silent when one car leaves as another arrives and a connector turns unknown": {snapshots: []site{{AC: "110"}, {AC: "?01"}}},
		"is silent when only the other current gains a car": {
			current:   charger.CurrentDC,
			snapshots: []site{{AC: "1", DC: "11"}, {AC: "0", DC: "1?"}},
		},
	})
}

func TestPrice(t *testing.T) {
	const acRise, dcFall = "The AC rate went up: $0.600 → $0.650 per kWh.", "The DC rate went down: $0.800 → $0.750 per kWh."
	before := site{AC: "11", DC: "11", ACPrice: "0.60", DCPrice: "0.80"}
	after := site{AC: "11", DC: "11", ACPrice: "0.65", DCPrice: "0.75"}
	runRuleCases(t, alert.KindPrice, map[string]ruleCase{
		"without a current fires once for each": {snapshots: []site{before, after, after}, expectedBodies: []string{acRise, dcFall}},
		"follows the current":                   {current: charger.CurrentDC, snapshots: []site{before, after}, expectedBodies: []string{dcFall}},
		"is silent once the rate fluctuates": {
			current:        charger.CurrentAC,
			snapshots:      []site{before, after, before, after, before, after},
			expectedBodies: []string{acRise, "The AC rate went down: $0.650 → $0.600 per kWh."},
		},
		"is silent when a rate is lost and regained": {snapshots: []site{before, {AC: "11", DC: "11"}, before}},
	})
}

func TestLastFreeNeedsSnapshotsAtMost15MinutesApart(t *testing.T) {
	for interval, expectedCount := range map[time.Duration]int{15 * time.Minute: 1, 15*time.Minute + time.Second: 0} {
		t.Run(interval.String(), func(t *testing.T) {
			f := newFixture(t, site{AC: "11"})
			f.putSubscription(alert.KindLastFree, charger.CurrentAll)

			f.clock.Advance(interval - pollInterval)
			f.applySites(site{AC: "10"})

			assert.Len(t, f.listPending(), expectedCount)
		})
	}
}

func TestLastFreeHasATwoHourCooldown(t *testing.T) {
	for interval, expectedCount := range map[time.Duration]int{2*time.Hour - time.Second: 1, 2 * time.Hour: 2} {
		t.Run(interval.String(), func(t *testing.T) {
			f := newFixture(t, site{AC: "11"})
			f.putSubscription(alert.KindLastFree, charger.CurrentAll)
			f.applySites(site{AC: "10"})

			f.clock.Advance(interval - 2*pollInterval)
			f.applySites(site{AC: "11"}, site{AC: "10"})

			assert.Equal(t, expectedCount, f.countRows("notifications"))
		})
	}
}

func TestSubscribingAgainDoesNotResetTheCooldown(t *testing.T) {
	f := newFixture(t, site{AC: "11"})
	subscription := f.putSubscription(alert.KindLastFree, charger.CurrentAll)
	f.applySites(site{AC: "10"})
	f.cancelSubscription(subscription.ID)
	f.putSubscription(alert.KindLastFree, charger.CurrentAC)

	f.applySites(site{AC: "11"}, site{AC: "10"})

	assert.Len(t, f.listPending(), 1)
}

func TestCooldownDoesNotSilenceAnotherInstall(t *testing.T) {
	f := newFixture(t, site{AC: "11"})
	f.putSubscription(alert.KindLastFree, charger.CurrentAll)
	f.applySites(site{AC: "10"})
	f.switchToNewInstall()
	f.putSubscription(alert.KindLastFree, charger.CurrentAll)

	f.applySites(site{AC: "11"}, site{AC: "10"})

	assert.Len(t, f.listPending(), 1)
}

func TestWholeOperatorTurningUnknownFiresNothing(t *testing.T) {
	f := newFixture(t, site{AC: "00", DC: "11", ACPrice: "0.60", DCPrice: "0.80"})
	f.putSubscription(alert.KindNotifyFree, charger.CurrentAC)
	f.putSubscription(alert.KindLastFree, charger.CurrentAll)
	f.putSubscription(alert.KindPrice, charger.CurrentAll)

	f.applySites(site{AC: "??", DC: "??"})

	assert.Empty(t, f.listPending())
	assert.Equal(t, []alert.State{alert.StateActive, alert.StateActive, alert.StateActive}, f.listStates())
}

func TestSubscriptionOfARemovedChargerResumesWhenItReturns(t *testing.T) {
	f := newFixture(t, site{AC: "1", ACPrice: "0.60"})
	f.putSubscription(alert.KindPrice, charger.CurrentAll)
	f.applySites(site{})
	f.clock.Advance(4 * 24 * time.Hour)
	f.applySites(site{})
	require.Equal(t, 1, f.countRows("(SELECT 1 FROM chargers WHERE removed_at IS NOT NULL) AS removed"))
	require.Empty(t, f.listPending())

	f.applySites(site{AC: "1", ACPrice: "0.65"})

	assert.Len(t, f.listPending(), 1)
}

func TestNotificationNamesAndLinksTheCharger(t *testing.T) {
	f := newFiredFixture(t)

	notification := f.listPending()[0]

	assert.Equal(t, "Bishan Park", notification.Title)
	assert.Equal(t, chargerID, notification.ChargerID)
	assert.Equal(t, "notifyFree", notification.Kind)
}
