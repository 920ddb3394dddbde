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
	request := digest.Request{IsEnabled: body.Enabled, Email: body.Email}
	for _, topic := range body.Topics {
		request.Topics = append(request.Topics, digest.Topic(topic))
	}
	preferences, err := s.Digests.PutPreferences(c.UserContext(), install.InstallID, request)
	if err != nil {
		return convertDigestError(err)
	}
	return c.JSON(convertDigestPreferences(preferences))
}

func convertDigestPreferences(preferences digest.Preferences) oapi.DigestPreferences {
	converted := oapi.DigestPreferences{
		Enabled:          preferences.IsEnabled,
		Topics:           make([]oapi.DigestTopic, len(preferences.Topics)),
		IsEmailConfirmed: preferences.IsEmailConfirmed,
	}
	for index, topic := range preferences.Topics {
		converted.Topics[index] = oapi.DigestTopic(topic)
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
