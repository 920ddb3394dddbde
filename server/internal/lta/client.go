package lta

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

const (
	// BatchURL is the production endpoint.
	BatchURL = "https://datamall2.mytransport.sg/ltaodataservice/EVCBatch"
	// requestTimeout limits each request, including its body. The four requests of a retry fit in one slot.
	requestTimeout = 30 * time.Second
)

// ErrUnauthorized means that DataMall rejected the account key, so a retry cannot succeed.
var ErrUnauthorized = errors.New("DataMall rejected the account key")

// StatusError reports a response whose status is not 200.
type StatusError struct {
	StatusCode int
}

func (e StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d", e.StatusCode)
}

// Client downloads the current file. Its errors contain neither the account key nor the pre-signed link.
type Client struct {
	batchURL   string
	accountKey string
	httpClient *http.Client
}

// NewClient returns a client for the EVCBatch endpoint at batchURL.
func NewClient(batchURL, accountKey string) *Client {
	return &Client{
		batchURL:   batchURL,
		accountKey: accountKey,
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// net/http would forward the AccountKey header to the host of a redirect.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Download returns the bytes of the current file, for Decode and for the archive.
func (c *Client) Download(ctx context.Context) ([]byte, error) {
	content, err := c.downloadOnce(ctx)
	// A link is sometimes expired on arrival, and the next one works.
	if errors.Is(err, StatusError{http.StatusForbidden}) {
		return c.downloadOnce(ctx)
	}
	return content, err
}

func (c *Client) downloadOnce(ctx context.Context) ([]byte, error) {
	link, err := c.requestLink(ctx)
	if err != nil {
		return nil, fmt.Errorf("request feed link: %w", err)
	}
	content, err := c.getBody(ctx, link, http.Header{})
	if err != nil {
		return nil, fmt.Errorf("download feed file: %w", err)
	}
	return content, nil
}

func (c *Client) requestLink(ctx context.Context) (string, error) {
	body, err := c.getBody(ctx, c.batchURL, http.Header{"AccountKey": {c.accountKey}, "Accept": {"application/json"}})
	if errors.Is(err, StatusError{http.StatusUnauthorized}) {
		return "", fmt.Errorf("%w: %w", ErrUnauthorized, err)
	}
	if err != nil {
		return "", err
	}
	var response BatchResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return "", fmt.Errorf("decode response: %w", err)
	}
	if len(response.Value) == 0 {
		return "", errors.New("response has no link")
	}
	link := response.Value[0].Link
	// A plain HTTP link is accepted only from a plain HTTP endpoint.
	if scheme := getScheme(link); scheme != "https" && scheme != getScheme(c.batchURL) {
		return "", errors.New("link is not an HTTPS URL")
	}
	return link, nil
}

func (c *Client) getBody(ctx context.Context, address string, header http.Header) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, removeURL(err)
	}
	request.Header = header
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, removeURL(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, StatusError{response.StatusCode}
	}
	return readLimited(response.Body)
}

// getScheme returns "" for an invalid address.
func getScheme(address string) string {
	parsed, err := url.Parse(address)
	if err != nil {
		return ""
	}
	return parsed.Scheme
}

// removeURL unwraps url.Error, whose message would contain the link's signature.
func removeURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}
