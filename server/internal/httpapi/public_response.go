package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
)

// publicResponse is a JSON body that is the same for every client, ready to send.
type publicResponse struct {
	plain []byte
	// gzipped is nil for a response that is sent once, so that a 304 costs no compression.
	gzipped []byte
	// etag is weak because both encodings share it.
	etag string
}

func encodePublicResponse(body any) (publicResponse, error) {
	plain, err := json.Marshal(body)
	if err != nil {
		return publicResponse{}, fmt.Errorf("encode %T: %w", body, err)
	}
	hash := sha256.Sum256(plain)
	return publicResponse{plain: plain, etag: fmt.Sprintf(`W/"%x"`, hash[:12])}, nil
}

// precompressPublicResponse encodes a body that is sent many times.
func precompressPublicResponse(body any) (publicResponse, error) {
	response, err := encodePublicResponse(body)
	if err != nil {
		return publicResponse{}, err
	}
	response.gzipped = fasthttp.AppendGzipBytesLevel(nil, response.plain, fasthttp.CompressBestCompression)
	return response, nil
}

// send lets a CDN reuse the response for sharedMaxAge. Phones always revalidate.
func (r publicResponse) send(c *fiber.Ctx, sharedMaxAge time.Duration) error {
	c.Set(fiber.HeaderCacheControl, "public, max-age=0, s-maxage="+strconv.Itoa(int(sharedMaxAge.Seconds())))
	c.Set(fiber.HeaderETag, r.etag)
	c.Vary(fiber.HeaderAcceptEncoding)
	// c.Fresh is not used: it reports any request that has only If-Modified-Since as fresh.
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), strings.TrimPrefix(r.etag, "W/")) {
		return c.SendStatus(fiber.StatusNotModified)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	if c.Get(fiber.HeaderAcceptEncoding) == "" || c.AcceptsEncodings("gzip") == "" {
		return c.Send(r.plain)
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	if r.gzipped != nil {
		return c.Send(r.gzipped)
	}
	return c.Send(fasthttp.AppendGzipBytesLevel(nil, r.plain, fasthttp.CompressBestSpeed))
}

// sendPublicJSON sends a body that can change at any time, so a CDN revalidates it.
func sendPublicJSON(c *fiber.Ctx, body any) error {
	return sendCacheableJSON(c, body, 0)
}

func sendCacheableJSON(c *fiber.Ctx, body any, sharedMaxAge time.Duration) error {
	response, err := encodePublicResponse(body)
	if err != nil {
		return err
	}
	return response.send(c, sharedMaxAge)
}
