package httpapi

import (
	"encoding/json"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"kosong/internal/charger"
	"kosong/internal/httpapi/oapi"
)

// decodeBody validates the JSON request body against the named schema of openapi.yaml and decodes it into target.
func (s *Server) decodeBody(c *fiber.Ctx, schemaName string, target any) error {
	// c.Body would decompress a gzip body without regard to maxBodySize.
	body := c.BodyRaw()
	var document any
	if err := json.Unmarshal(body, &document); err != nil {
		return newInvalidRequestError("request body is not valid JSON: %s", err)
	}
	if err := s.schemas[schemaName].Value.VisitJSON(document); err != nil {
		violation, isViolation := errors.AsType[*openapi3.SchemaError](err)
		if !isViolation {
			return err
		}
		return newInvalidRequestError("%s: %s", strings.Join(append([]string{"body"}, violation.JSONPointer()...), "."), violation.Reason)
	}
	if err := json.Unmarshal(body, target); err != nil {
		return newInvalidRequestError("request body is not a valid %s: %s", schemaName, err)
	}
	return nil
}

// parseCurrent converts an optional current. The generated router accepts any value for an enum parameter.
func parseCurrent(current *oapi.Current) (charger.Current, error) {
	if current == nil {
		return charger.CurrentAll, nil
	}
	if !current.Valid() {
		return "", newInvalidRequestError("current must be AC or DC, got %q", *current)
	}
	return charger.Current(*current), nil
}

func newInvalidRequestError(format string, args ...any) error {
	return newError(fiber.StatusBadRequest, oapi.ErrorCodeInvalidRequest, format, args...)
}
