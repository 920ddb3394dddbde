package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v2"

	"kosong/internal/digest"
	"kosong/internal/httpapi/oapi"
)

// GetDigestPreferences returns the install's digest preferences.
func (s *Server) GetDigestPreferences(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	preferences, err := s.Digests.GetPreferences(c.UserContext(), install.InstallID)
	if err != nil {
		return err
	}
	return c.JSON(convertDigestPreferences(preferences))
}

// PutDigestPreferences replaces the install's digest preferences.
func (s *Server) PutDigestPreferences(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	var body oapi.DigestRequest
	if err := s.decodeBody(c, "DigestRequest", &body); err != nil {
		return err
	}
	topics := convertSlice(body.Topics, func(topic oapi.DigestTopic) digest.Topic { return digest.Topic(topic) })
	request := digest.Request{IsEnabled: body.Enabled, Topics: topics, Email: body.Email}
	preferences, err := s.Digests.PutPreferences(c.UserContext(), install.InstallID, request)
	if err != nil {
		return convertDigestError(err)
	}
	return c.JSON(convertDigestPreferences(preferences))
}

func convertDigestPreferences(preferences digest.Preferences) oapi.DigestPreferences {
	converted := oapi.DigestPreferences{
		Enabled:          preferences.IsEnabled,
		Topics:           convertSlice(preferences.Topics, func(topic digest.Topic) oapi.DigestTopic { return oapi.DigestTopic(topic) }),
		IsEmailConfirmed: preferences.IsEmailConfirmed,
	}
	if preferences.Email != "" {
		converted.Email = &preferences.Email
	}
	return converted
}

func convertDigestError(err error) error {
	switch {
	case errors.Is(err, digest.ErrInvalidEmail):
		return newInvalidRequestError("%s", err)
	case errors.Is(err, digest.ErrConfirmationLimit):
		return newError(fiber.StatusTooManyRequests, oapi.ErrorCodeRateLimited, "%s", err)
	case errors.Is(err, digest.ErrMailUnavailable):
		// The cause is logged but not sent, because it names the SMTP server.
		return errors.Join(newError(fiber.StatusServiceUnavailable, oapi.ErrorCodeUnavailable, "the mail server is unavailable; retry later"), err)
	default:
		return convertDeviceError(err)
	}
}
