// Package archive keeps raw feed files in S3-compatible storage, from which a database can be rebuilt.
package archive

import (
	"bytes"
	"compress/gzip"
	"context"
	"fmt"
	"io"
	"net/url"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"kosong/internal/config"
)

// Keys in this layout sort by time, and one day is one prefix.
const keyTimeLayout = "2006/01/02/20060102T150405Z"

var gzipMagicNumber = []byte{0x1f, 0x8b}

// Archive is one prefix of one bucket. It implements collector.Source.
type Archive struct {
	client *s3.Client
	bucket string
	// prefix is empty or ends with a slash.
	prefix string
}

// New returns the archive at archiveURL, which has the form s3://bucket/prefix. It makes no request.
func New(archiveURL string, settings config.S3) (*Archive, error) {
	location, err := url.Parse(archiveURL)
	if err != nil || location.Scheme != "s3" || location.Host == "" {
		return nil, fmt.Errorf("archive URL must have the form s3://bucket/prefix, got %q", archiveURL)
	}
	prefix := strings.Trim(location.Path, "/")
	if prefix != "" {
		prefix += "/"
	}
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = aws.String(settings.Endpoint)
		// Self-hosted storage rarely has a DNS name per bucket.
		options.UsePathStyle = true
	}
	return &Archive{client: s3.New(options), bucket: location.Host, prefix: prefix}, nil
}

// StoreFile stores content, gzipped, under a key derived from takenAt. Storing it again overwrites it.
func (a *Archive) StoreFile(ctx context.Context, takenAt time.Time, content []byte) error {
	key := a.prefix + takenAt.UTC().Format(keyTimeLayout) + ".json.gz"
	compressed, err := compressContent(content)
	if err != nil {
		return fmt.Errorf("compress %s: %w", key, err)
	}
	_, err = a.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &a.bucket,
		Key:         &key,
		Body:        bytes.NewReader(compressed),
		ContentType: aws.String("application/gzip"),
	})
	if err != nil {
		return fmt.Errorf("store s3://%s/%s: %w", a.bucket, key, err)
	}
	return nil
}

// ListFiles returns the key of every object under the prefix.
func (a *Archive) ListFiles(ctx context.Context) ([]string, error) {
	var keys []string
	pages := s3.NewListObjectsV2Paginator(a.client, &s3.ListObjectsV2Input{Bucket: &a.bucket, Prefix: &a.prefix})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list s3://%s/%s: %w", a.bucket, a.prefix, err)
		}
		for _, object := range page.Contents {
			keys = append(keys, aws.ToString(object.Key))
		}
	}
	return keys, nil
}

// OpenFile returns the stored bytes of a key from ListFiles.
func (a *Archive) OpenFile(ctx context.Context, key string) (io.ReadCloser, error) {
	object, err := a.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &a.bucket, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("open s3://%s/%s: %w", a.bucket, key, err)
	}
	return object.Body, nil
}

// compressContent returns gzipped content unchanged, because the feed decoder removes only one layer.
func compressContent(content []byte) ([]byte, error) {
	if bytes.HasPrefix(content, gzipMagicNumber) {
		return content, nil
	}
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	if _, err := writer.Write(content); err != nil {
		return nil, err
	}
	err := writer.Close()
	return buffer.Bytes(), err
}
