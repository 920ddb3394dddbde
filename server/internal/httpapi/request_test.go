package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestInvalidBodyIsRejectedWithItsCause(t *testing.T) {
	const validBody = `{"installId": "8f14e45f-ceea-467f-a0e6-1c2d3e4f5a6b", "secret": "0123456789abcdef0123456789abcdef",
		"pushToken": "push-token-0123456789", "platform": "ios", "version": "1.0.0"}`
	api := startAPI(t)
	tests := []struct{ name, body, expectedMessage string }{
		{"empty body", "", "not valid JSON"},
		{"truncated body", validBody[:40], "not valid JSON"},
		{"array", "[]", "body: value must be an object"},
		{"missing field", strings.Replace(validBody, `"platform": "ios",`, "", 1), `property "platform" is missing`},
		{"unknown enum value", strings.Replace(validBody, "ios", "web", 1), "body.platform: value is not one of the allowed values"},
		{"wrong type", strings.Replace(validBody, `"1.0.0"`, "1", 1), "body.version: value must be a string"},
		{"malformed UUID", strings.Replace(validBody, "8f14e45f-", "", 1), "invalid UUID"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := api.Send(testenv.Request{Method: http.MethodPost, Path: "/devices", Body: test.body})

			assert.Contains(t, requireError(t, response, http.StatusBadRequest, oapi.ErrorCodeInvalidRequest), test.expectedMessage)
		})
	}
}
