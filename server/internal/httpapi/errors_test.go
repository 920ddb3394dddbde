package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestRouterErrorsHaveTheErrorShape(t *testing.T) {
	api := startAPI(t)
	tests := []struct {
		name           string
		request        testenv.Request
		expectedStatus int
		expectedCode   oapi.ErrorCode
	}{
		{"unknown path", testenv.Request{Method: http.MethodGet, Path: "/stations"}, 404, oapi.ErrorCodeNotFound},
		{"unsupported method", testenv.Request{Method: http.MethodPost, Path: "/chargers"}, 405, oapi.ErrorCodeInvalidRequest},
		{"malformed path parameter", testenv.Request{Method: http.MethodDelete, Path: "/subscriptions/7"}, 400, oapi.ErrorCodeInvalidRequest},
		{"oversized body", testenv.Request{Method: http.MethodPost, Path: "/devices", Body: strings.Repeat("x", maxBodySize+1)}, 413, oapi.ErrorCodeBodyTooLarge},
		{"oversized header", testenv.Request{Method: http.MethodGet, Path: "/healthz", AccessToken: strings.Repeat("x", 5000)}, 431, oapi.ErrorCodeInvalidRequest},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := api.Send(test.request)

			requireError(t, response, test.expectedStatus, test.expectedCode)
			assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
		})
	}
}

func TestPanicValueIsNotSentToTheClient(t *testing.T) {
	api := startAPI(t, func(dependencies *Dependencies) {
		dependencies.Middleware = func(*fiber.Ctx) error { panic("internal state") }
	})

	response := api.Get("/healthz")

	assert.Equal(t, "internal server error", requireError(t, response, http.StatusInternalServerError, oapi.ErrorCodeInternal))
}
