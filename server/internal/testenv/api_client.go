package testenv

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"kosong/api"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	return api.LoadContract()
})

// APIClient calls a running API and fails the test on any response that openapi.yaml does not allow.
type APIClient struct {
	BaseURL string

	t        testing.TB
	client   *http.Client
	contract *openapi3.T
	router   routers.Router
}

// Request describes one API call.
type Request struct {
	Method string
	// Path includes the query string.
	Path string
	// Body is sent unchanged if it is a string, and as JSON otherwise.
	Body        any
	AccessToken string
	Header      map[string]string
}

// Response is an API response that matches the contract.
type Response struct {
	StatusCode int
	Header     http.Header
	// Body is decompressed; TransferSize is its length as sent.
	Body         []byte
	TransferSize int
}

// NewAPIClient returns a client for the API at baseURL.
func NewAPIClient(t testing.TB, baseURL string) *APIClient {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	router, err := gorillamux.NewRouter(contract)
	require.NoError(t, err)
	transport := &http.Transport{DisableCompression: true, DisableKeepAlives: true}
	client := &http.Client{Transport: transport, Timeout: WaitTimeout}
	return &APIClient{BaseURL: baseURL, t: t, client: client, contract: contract, router: router}
}

// Get sends an anonymous GET request.
func (c *APIClient) Get(path string) Response {
	c.t.Helper()
	return c.Send(Request{Method: http.MethodGet, Path: path})
}

// Send sends request and validates the response.
func (c *APIClient) Send(request Request) Response {
	c.t.Helper()
	httpRequest := c.buildRequest(request)
	httpResponse, err := c.client.Do(httpRequest)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, TransferSize: len(body)}
	if response.Header.Get("Content-Encoding") == "gzip" {
		reader, err := gzip.NewReader(bytes.NewReader(body))
		require.NoError(c.t, err)
		response.Body, err = io.ReadAll(reader)
		require.NoError(c.t, err)
	}
	c.validateResponse(httpRequest, response)
	return response
}

// ValidateJSON fails the test unless document matches the named schema of openapi.yaml.
func (c *APIClient) ValidateJSON(schemaName string, document []byte) {
	c.t.Helper()
	var value any
	require.NoError(c.t, json.Unmarshal(document, &value), "document: %s", document)
	require.NoError(c.t, c.contract.Components.Schemas[schemaName].Value.VisitJSON(value))
}

// DecodeJSON requires that response has expectedStatus, and returns its body.
func DecodeJSON[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "body: %.500s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

func (c *APIClient) buildRequest(request Request) *http.Request {
	c.t.Helper()
	var body []byte
	switch value := request.Body.(type) {
	case nil:
	case string:
		body = []byte(value)
	default:
		var err error
		body, err = json.Marshal(value)
		require.NoError(c.t, err)
	}
	httpRequest, err := http.NewRequestWithContext(c.t.Context(), request.Method, c.BaseURL+request.Path, bytes.NewReader(body))
	require.NoError(c.t, err)
	if body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.AccessToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.AccessToken)
	}
	for name, value := range request.Header {
		httpRequest.Header.Set(name, value)
	}
	return httpRequest
}

func (c *APIClient) validateResponse(request *http.Request, response Response) {
	c.t.Helper()
	route, pathParams, err := c.router.FindRoute(request)
	if err != nil {
		// A request outside the contract must be refused in the contract's error shape.
		c.ValidateJSON("Error", response.Body)
		return
	}
	err = openapi3filter.ValidateResponse(c.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(c.t, err, "%s %s violates openapi.yaml", request.Method, request.URL.Path)
}
