package digest_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/collector"
	"kosong/internal/digest"
	"kosong/internal/lta/ltatest"
	"kosong/internal/mail"
	"kosong/internal/mail/mailfake"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

const (
	address = "driver@example.com"
	week    = 7 * 24 * time.Hour
)

var (
	wednesday = time.Date(2026, time.September, 9, 12, 0, 0, 0, sgtime.Location)
	dueTime   = time.Date(2026, time.September, 14, 8, 0, 0, 0, sgtime.Location)
	allTopics = []digest.Topic{digest.TopicNewChargers, digest.TopicPriceChanges}

	baselineSite = ltatest.Site{PostalCode: "100001", Name: "BISHAN PARK", AC: "1", ACPrice: "0.60"}
	repricedSite = ltatest.Site{PostalCode: "100001", Name: "BISHAN PARK", AC: "1", ACPrice: "0.65"}
	newSite      = ltatest.Site{PostalCode: "100002", Name: "JUNCTION EIGHT", DC: "11"}

	tokenPattern = regexp.MustCompile(`https://api\.kosong\.example/digest/confirm\?token=(\S+)`)
)

// fixture is one install on the Wednesday before dueTime, after the baseline snapshot.
type fixture struct {
	t         *testing.T
	db        *gorm.DB
	clock     *clockwork.FakeClock
	smtp      *mailfake.Server
	service   *digest.Service
	installID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, db: testenv.OpenDatabase(t), clock: clockwork.NewFakeClockAt(wednesday), smtp: testenv.StartSMTPServer(t)}
	sender, err := mail.NewSender(f.smtp.GetURL(), "Kosong <digest@kosong.example>")
	require.NoError(t, err)
	f.service = digest.NewService(f.db, f.clock, sender, "https://api.kosong.example/")
	f.installID = testenv.InsertDevice(t, f.db)
	f.applySites(wednesday.Add(-time.Hour), baselineSite)
	return f
}

// newEnabledFixture has the digest on for both topics, one new charger and one price change.
func newEnabledFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	f.applySites(wednesday, repricedSite, newSite)
	f.putPreferences(digest.Request{IsEnabled: true, Topics: allTopics})
	return f
}

func (f *fixture) applySites(takenAt time.Time, sites ...ltatest.Site) {
	f.t.Helper()
	require.NoError(f.t, collector.ApplySnapshot(f.t.Context(), f.db, ltatest.BuildSnapshot(f.t, takenAt, sites...), takenAt))
}

func (f *fixture) putPreferences(request digest.Request) digest.Preferences {
	f.t.Helper()
	preferences, err := f.service.PutPreferences(f.t.Context(), f.installID, request)
	require.NoError(f.t, err)
	return preferences
}

func (f *fixture) getPreferences() digest.Preferences {
	f.t.Helper()
	preferences, err := f.service.GetPreferences(f.t.Context(), f.installID)
	require.NoError(f.t, err)
	return preferences
}

func (f *fixture) tryPutEmail(email string) error {
	_, err := f.service.PutPreferences(f.t.Context(), f.installID, digest.Request{IsEnabled: true, Topics: allTopics, Email: &email})
	return err
}

// putEmail returns the token in the confirmation mail.
func (f *fixture) putEmail(email string) uuid.UUID {
	f.t.Helper()
	require.NoError(f.t, f.tryPutEmail(email))
	return uuid.MustParse(tokenPattern.FindStringSubmatch(f.getLastMail().Text)[1])
}

func (f *fixture) putConfirmedEmail() uuid.UUID {
	f.t.Helper()
	token := f.putEmail(address)
	require.NoError(f.t, f.service.ConfirmEmail(f.t.Context(), token))
	return token
}

func (f *fixture) getLastMail() mailfake.Message {
	f.t.Helper()
	messages := f.smtp.GetMessages()
	require.NotEmpty(f.t, messages)
	return messages[len(messages)-1]
}

func (f *fixture) countDigestMails() int {
	mailCount := 0
	for _, message := range f.smtp.GetMessages() {
		if !tokenPattern.MatchString(message.Text) {
			mailCount++
		}
	}
	return mailCount
}

func (f *fixture) setTime(now time.Time) {
	f.clock.Advance(f.clock.Until(now))
}

func (f *fixture) sendDueAt(now time.Time) {
	f.t.Helper()
	f.setTime(now)
	require.NoError(f.t, f.service.SendDue(f.t.Context()))
}

func (f *fixture) listNotificationBodies() []string {
	f.t.Helper()
	notifications, err := alert.ListPendingNotifications(f.t.Context(), f.db, f.installID, f.clock.Now())
	require.NoError(f.t, err)
	var bodies []string
	for _, notification := range notifications {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}
