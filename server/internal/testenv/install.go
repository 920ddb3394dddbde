package testenv

import (
	"crypto/rand"
	"net/http"

	"github.com/google/uuid"

	"kosong/internal/httpapi/oapi"
)

// NewRegistration returns a valid registration with random identifiers.
func NewRegistration() oapi.DeviceRegistration {
	return oapi.DeviceRegistration{
		InstallID: uuid.New(),
		Secret:    rand.Text() + rand.Text(),
		PushToken: rand.Text(),
		Platform:  oapi.DeviceRegistrationPlatformAndroid,
		Version:   "1.0.0",
	}
}

// RegisterInstall sends registration and returns its access token.
func (c *APIClient) RegisterInstall(registration oapi.DeviceRegistration) string {
	c.t.Helper()
	response := c.Send(Request{Method: http.MethodPost, Path: "/devices", Body: registration})
	return DecodeJSON[oapi.DeviceSession](c.t, response, http.StatusOK).AccessToken
}
