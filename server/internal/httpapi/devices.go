package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/gofiber/fiber/v2"

	"kosong/internal/device"
	"kosong/internal/httpapi/oapi"
)

// RegisterDevice registers an install or renews its access token.
func (s *Server) RegisterDevice(c *fiber.Ctx) error {
	var body oapi.DeviceRegistration
	if err := s.decodeBody(c, "DeviceRegistration", &body); err != nil {
		return err
	}
	registration := device.Registration{
		InstallID: body.InstallID,
		Secret:    body.Secret,
		PushToken: body.PushToken,
		Platform:  string(body.Platform),
		Version:   body.Version,
	}
	if err := registration.Validate(); err != nil {
		return newInvalidRequestError("%s", err)
	}
	isNewInstall, err := device.Register(c.UserContext(), s.DB, registration, s.Clock.Now())
	if err != nil {
		return convertDeviceError(err)
	}
	accessToken, expiresAt, err := s.Tokens.IssueToken(registration.InstallID)
	if err != nil {
		return err
	}
	return c.JSON(oapi.DeviceSession{AccessToken: accessToken, ExpiresAt: expiresAt, IsNewInstall: isNewInstall})
}

// DeleteDevice erases everything stored for the install.
func (s *Server) DeleteDevice(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	if err := device.Delete(c.UserContext(), s.DB, install.InstallID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// authenticateRequest returns the install of the request's bearer token, or a 401 error.
func (s *Server) authenticateRequest(c *fiber.Ctx) (device.Device, error) {
	scheme, accessToken, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return device.Device{}, newError(fiber.StatusUnauthorized, oapi.ErrorCodeUnauthorized, "the Authorization header must hold a bearer token")
	}
	install, err := s.getInstall(c.UserContext(), strings.TrimSpace(accessToken))
	return install, convertDeviceError(err)
}

// getInstall reads the install as well as verifying accessToken, so that deletion revokes its tokens.
func (s *Server) getInstall(ctx context.Context, accessToken string) (device.Device, error) {
	installID, err := s.Tokens.VerifyToken(accessToken)
	if err != nil {
		return device.Device{}, err
	}
	return device.Get(ctx, s.DB, installID)
}

func isUnauthorized(err error) bool {
	return errors.Is(err, device.ErrInvalidToken) || errors.Is(err, device.ErrNotFound)
}

// convertDeviceError returns any error that is not of the device package unchanged.
func convertDeviceError(err error) error {
	switch {
	case isUnauthorized(err):
		return newError(fiber.StatusUnauthorized, oapi.ErrorCodeUnauthorized, "%s", err)
	case errors.Is(err, device.ErrInvalidSecret):
		return newError(fiber.StatusForbidden, oapi.ErrorCodeInvalidSecret, "%s", err)
	case errors.Is(err, device.ErrPushTokenInUse):
		return newError(fiber.StatusConflict, oapi.ErrorCodePushTokenInUse, "%s", err)
	default:
		return err
	}
}
