package httpapi

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"kosong/internal/charger"
	"kosong/internal/database"
	"kosong/internal/httpapi/oapi"
)

// responseError is an error whose status, code and message are sent to the client.
type responseError struct {
	status int
	body   oapi.Error
}

func newError(status int, code oapi.ErrorCode, format string, args ...any) *responseError {
	return &responseError{status: status, body: oapi.Error{Code: code, Message: fmt.Sprintf(format, args...)}}
}

func (e *responseError) Error() string {
	return e.body.Message
}

// sendError is Fiber's error handler, so it also receives routing and protocol errors.
func (s *Server) sendError(c *fiber.Ctx, err error) error {
	response := classifyError(err)
	if response.status >= fiber.StatusInternalServerError {
		// The route pattern is logged because a URL can hold a token.
		s.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "status", response.status, "error", err)
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(response.status).JSON(response.body)
}

func classifyError(err error) *responseError {
	if response, isResponse := errors.AsType[*responseError](err); isResponse {
		return response
	}
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		return convertFiberError(fiberError)
	}
	if errors.Is(err, charger.ErrNoSnapshot) {
		return newError(fiber.StatusServiceUnavailable, oapi.ErrorCodeUnavailable, "no snapshot has been accepted yet; retry later")
	}
	if database.IsInvalidText(err) {
		return newError(fiber.StatusBadRequest, oapi.ErrorCodeInvalidRequest, "text must be valid UTF-8 without U+0000")
	}
	if database.IsUnavailable(err) {
		return newError(fiber.StatusServiceUnavailable, oapi.ErrorCodeUnavailable, "the database is unavailable; retry later")
	}
	return newError(fiber.StatusInternalServerError, oapi.ErrorCodeInternal, "internal server error")
}

func convertFiberError(err *fiber.Error) *responseError {
	switch {
	case err.Code == fiber.StatusNotFound:
		return newError(err.Code, oapi.ErrorCodeNotFound, "no route matches the request path")
	case err.Code == fiber.StatusRequestEntityTooLarge:
		return newError(err.Code, oapi.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", maxBodySize)
	case err.Code < fiber.StatusInternalServerError:
		return newError(err.Code, oapi.ErrorCodeInvalidRequest, "%s", err.Message)
	default:
		return newError(err.Code, oapi.ErrorCodeInternal, "%s", err.Message)
	}
}
