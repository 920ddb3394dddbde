package digest_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kosong/internal/digest"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

func TestDigestHoldsOnlyTheChosenTopics(t *testing.T) {
	for expectedBody, topics := range map[string][]digest.Topic{
		"1 new charger and 1 price change in the past week.": allTopics,
		"1 new charger in the past week.":                    {digest.TopicNewChargers},
		"1 price change in the past week.":                   {digest.TopicPriceChanges},
	} {
		t.Run(fmt.Sprint(topics), func(t *testing.T) {
			f := newEnabledFixture(t)
			f.putPreferences(digest.Request{IsEnabled: true, Topics: topics})

			f.sendDueAt(dueTime)

			assert.Equal(t, []string{expectedBody}, f.listNotificationBodies())
		})
	}
}

func TestNoDigestBeforeMondayAt8(t *testing.T) {
	f := newEnabledFixture(t)

	f.sendDueAt(dueTime.Add(-time.Second))

	assert.Empty(t, f.listNotificationBodies())
}

func TestNoDigestWithoutContentForTheChosenTopics(t *testing.T) {
	f := newFixture(t)
	f.applySites(wednesday, repricedSite)
	f.putConfirmedEmail()
	f.putPreferences(digest.Request{IsEnabled: true, Topics: []digest.Topic{digest.TopicNewChargers}})

	f.sendDueAt(dueTime)

	assert.Empty(t, f.listNotificationBodies())
	assert.Zero(t, f.countDigestMails())
}

func TestNoDigestWhileItIsOff(t *testing.T) {
	f := newEnabledFixture(t)
	f.putConfirmedEmail()
	f.putPreferences(digest.Request{Topics: allTopics})

	f.sendDueAt(dueTime)

	assert.Empty(t, f.listNotificationBodies())
	assert.Zero(t, f.countDigestMails())
}

func TestDigestMissedAt8IsSentLate(t *testing.T) {
	f := newEnabledFixture(t)
	f.setTime(dueTime.Add(time.Hour))
	f.putPreferences(digest.Request{IsEnabled: true, Topics: allTopics})

	f.sendDueAt(dueTime.Add(3 * time.Hour))

	assert.Len(t, f.listNotificationBodies(), 1)
}

func TestDigestIsNotRepeatedAfterTurningItOffAndOn(t *testing.T) {
	f := newEnabledFixture(t)
	f.sendDueAt(dueTime)
	f.putPreferences(digest.Request{Topics: allTopics})
	f.putPreferences(digest.Request{IsEnabled: true, Topics: allTopics})

	f.sendDueAt(dueTime.Add(time.Minute))

	assert.Len(t, f.listNotificationBodies(), 1)
}

func TestRacingWorkersSendOneDigestPerInstall(t *testing.T) {
	f := newEnabledFixture(t)
	const installCount = 10
	f.putConfirmedEmail()
	for index := range installCount - 1 {
		f.installID = testenv.InsertDevice(t, f.db)
		require.NoError(t, f.service.ConfirmEmail(t.Context(), f.putEmail(fmt.Sprintf("driver%d@example.com", index))))
	}
	f.setTime(dueTime)

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error { return f.service.SendDue(t.Context()) })
	}
	require.NoError(t, workers.Wait())
	f.sendDueAt(dueTime.Add(time.Hour))

	assert.Equal(t, installCount, testenv.CountRows(t, f.db, "notifications"))
	assert.Equal(t, installCount, f.countDigestMails())
}

func TestNextDigestHoldsOnlyWhatTheLastOneLacked(t *testing.T) {
	f := newFixture(t)
	f.putPreferences(digest.Request{IsEnabled: true, Topics: allTopics})
	f.applySites(wednesday, repricedSite)
	f.sendDueAt(dueTime)
	// The file of 08:00 is published after the digest has been sent.
	f.applySites(dueTime, repricedSite, newSite)

	f.sendDueAt(dueTime.Add(week))

	assert.Equal(t, []string{"1 new charger in the past week."}, f.listNotificationBodies())
}

func TestSendNowIsRepeatableAndKeepsMondaysDigest(t *testing.T) {
	f := newEnabledFixture(t)

	require.NoError(t, f.service.SendNow(t.Context()))
	require.NoError(t, f.service.SendNow(t.Context()))
	f.sendDueAt(dueTime)

	assert.Len(t, f.listNotificationBodies(), 3)
}

func TestDigestMailListsTheChangesInTextAndHTML(t *testing.T) {
	f := newEnabledFixture(t)
	token := f.putConfirmedEmail()

	f.sendDueAt(dueTime)

	message := f.getLastMail()
	unsubscribeURL := "https://api.kosong.example/digest/unsubscribe?token=" + token.String()
	assert.Equal(t, address, message.To)
	assert.Equal(t, "Kosong weekly: 1 new charger and 1 price change", message.Subject)
	assert.Equal(t, "<"+unsubscribeURL+">", message.Header.Get("List-Unsubscribe"))
	for _, expected := range []string{"Junction Eight", "SP Mobility, Bishan Park", "AC $0.600 → $0.650 per kWh", unsubscribeURL} {
		assert.Contains(t, message.Text, expected)
		assert.Contains(t, message.HTML, expected)
	}
}

func TestDigestMailEscapesChargerNames(t *testing.T) {
	f := newFixture(t)
	f.applySites(wednesday, baselineSite, ltatest.Site{PostalCode: "100002", Name: "MALL <8> & CO", AC: "1"})
	f.putConfirmedEmail()

	f.sendDueAt(dueTime)

	assert.Contains(t, f.getLastMail().HTML, "&lt;8&gt; &amp;")
}

func TestDigestMailTruncatesALongSection(t *testing.T) {
	f := newFixture(t)
	sites := []ltatest.Site{baselineSite}
	for index := range 18 {
		sites = append(sites, ltatest.Site{PostalCode: fmt.Sprint(200000 + index), AC: "1"})
	}
	f.applySites(wednesday, sites...)
	f.putConfirmedEmail()

	f.sendDueAt(dueTime)

	assert.Contains(t, f.getLastMail().Text, "- 3 more in the app's Network tab")
}

func TestUnconfirmedAddressGetsNoDigestMail(t *testing.T) {
	f := newEnabledFixture(t)
	f.putEmail(address)

	f.sendDueAt(dueTime)

	assert.Zero(t, f.countDigestMails())
}

func TestUnsubscribeStopsTheMailButNotTheNotification(t *testing.T) {
	f := newEnabledFixture(t)
	require.NoError(t, f.service.UnsubscribeEmail(t.Context(), f.putConfirmedEmail()))

	f.sendDueAt(dueTime)

	assert.Zero(t, f.countDigestMails())
	assert.Len(t, f.listNotificationBodies(), 1)
}

func TestFailedMailIsRetriedWithoutRepeatingTheNotification(t *testing.T) {
	f := newEnabledFixture(t)
	f.putConfirmedEmail()
	f.smtp.SetRejectionCode(451)
	f.setTime(dueTime)
	require.ErrorContains(t, f.service.SendDue(t.Context()), "451")
	f.smtp.SetRejectionCode(0)

	f.sendDueAt(dueTime.Add(5 * time.Minute))

	assert.Equal(t, 1, f.countDigestMails())
	assert.Len(t, f.listNotificationBodies(), 1)
}

func TestPermanentlyRejectedMailIsNotRetried(t *testing.T) {
	f := newEnabledFixture(t)
	f.putConfirmedEmail()
	f.smtp.SetRejectionCode(550)
	f.sendDueAt(dueTime)
	f.smtp.SetRejectionCode(0)

	f.sendDueAt(dueTime.Add(time.Hour))

	assert.Zero(t, f.countDigestMails())
}
