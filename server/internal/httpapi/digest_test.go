package httpapi

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/digest"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/mail"
	"kosong/internal/mail/mailfake"
	"kosong/internal/testenv"
)

// startAPIWithMail uses an empty public URL, so that the links in its mail are request paths.
func startAPIWithMail(t *testing.T) (*testAPI, *mailfake.Server) {
	t.Helper()
	smtp := testenv.StartSMTPServer(t)
	sender, err := mail.NewSender(smtp.GetURL(), "digest@kosong.example")
	require.NoError(t, err)
	return startAPI(t, func(dependencies *Dependencies) {
		dependencies.Digests = digest.NewService(dependencies.DB, dependencies.Clock, sender, "")
	}), smtp
}

func (i testInstall) putDigestEmail() testenv.Response {
	i.t.Helper()
	return i.sendRequest(http.MethodPut, "/digest", oapi.DigestRequest{Enabled: true, Topics: []oapi.DigestTopic{}, Email: new("driver@example.com")})
}

func (i testInstall) getDigestPreferences() oapi.DigestPreferences {
	i.t.Helper()
	return testenv.DecodeJSON[oapi.DigestPreferences](i.t, i.sendRequest(http.MethodGet, "/digest", nil), http.StatusOK)
}

func findLink(message mailfake.Message, action string) string {
	return regexp.MustCompile(`/digest/` + action + `\S+`).FindString(message.Text)
}

func TestPutDigestStoresEachTopicOnce(t *testing.T) {
	install := startAPI(t).createInstall(t)

	response := install.sendRequest(http.MethodPut, "/digest", `{"enabled":true,"topics":["priceChanges","newChargers","priceChanges"]}`)

	expected := oapi.DigestPreferences{Enabled: true, Topics: []oapi.DigestTopic{"newChargers", "priceChanges"}}
	assert.Equal(t, expected, testenv.DecodeJSON[oapi.DigestPreferences](t, response, http.StatusOK))
	assert.Equal(t, expected, install.getDigestPreferences())
}

func TestAnotherInstallSeesOnlyTheDefaultDigestPreferences(t *testing.T) {
	api, _ := startAPIWithMail(t)
	api.createInstall(t).putDigestEmail()

	preferences := api.createInstall(t).getDigestPreferences()

	assert.Equal(t, oapi.DigestPreferences{Topics: []oapi.DigestTopic{"newChargers", "priceChanges"}}, preferences)
}

func TestEmailIsRefusedWithoutMailSettings(t *testing.T) {
	response := startAPI(t).createInstall(t).putDigestEmail()

	assert.Contains(t, requireError(t, response, http.StatusBadRequest, oapi.ErrorCodeInvalidRequest), "no mail settings")
}

func TestFourthConfirmationMailGets429(t *testing.T) {
	api, _ := startAPIWithMail(t)
	for range 3 {
		api.createInstall(t).putDigestEmail()
	}

	requireError(t, api.createInstall(t).putDigestEmail(), http.StatusTooManyRequests, oapi.ErrorCodeRateLimited)
}

func TestSMTPFailureGets503(t *testing.T) {
	api, smtp := startAPIWithMail(t)
	smtp.SetRejectionCode(451)

	message := requireError(t, api.createInstall(t).putDigestEmail(), http.StatusServiceUnavailable, oapi.ErrorCodeUnavailable)

	assert.Equal(t, "the mail server is unavailable; retry later", message)
}

func TestOpeningTheLinksChangesNothing(t *testing.T) {
	api, smtp := startAPIWithMail(t)
	install := api.createInstall(t)
	install.putDigestEmail()
	preferences := install.getDigestPreferences()

	for _, action := range []string{"confirm", "unsubscribe"} {
		assert.Contains(t, string(api.Get(findLink(smtp.GetMessages()[0], action)).Body), `<form method="post">`)
	}

	assert.Equal(t, preferences, install.getDigestPreferences())
}

func TestPostingTheConfirmationFormConfirmsTheAddress(t *testing.T) {
	api, smtp := startAPIWithMail(t)
	install := api.createInstall(t)
	install.putDigestEmail()

	response := api.Send(testenv.Request{Method: http.MethodPost, Path: findLink(smtp.GetMessages()[0], "confirm")})

	assert.Contains(t, string(response.Body), "Email confirmed")
	assert.True(t, install.getDigestPreferences().IsEmailConfirmed)
}

func TestUnknownConfirmationTokenShowsTheExpiredPage(t *testing.T) {
	api, _ := startAPIWithMail(t)
	api.createInstall(t).putDigestEmail()

	for _, token := range []string{uuid.NewString(), uuid.Nil.String(), "%00"} {
		for _, method := range []string{http.MethodGet, http.MethodPost} {
			response := api.Send(testenv.Request{Method: method, Path: "/digest/confirm?token=" + token})

			assert.Equal(t, http.StatusNotFound, response.StatusCode)
			assert.Contains(t, string(response.Body), "This link has expired")
		}
	}
}

func TestOneClickUnsubscribeDeletesTheAddressAndIsIdempotent(t *testing.T) {
	api, smtp := startAPIWithMail(t)
	install := api.createInstall(t)
	install.putDigestEmail()
	header := smtp.GetMessages()[0].Header

	for range 2 {
		response := api.Send(testenv.Request{
			Method: http.MethodPost,
			Path:   strings.Trim(header.Get("List-Unsubscribe"), "<>"),
			Body:   header.Get("List-Unsubscribe-Post"),
			Header: map[string]string{"Content-Type": "application/x-www-form-urlencoded"},
		})
		require.Equal(t, http.StatusOK, response.StatusCode)
	}

	assert.Nil(t, install.getDigestPreferences().Email)
}
