package collector

import (
	"context"
	"io"
	"io/fs"
	"os"
)

// Source provides recorded feed files.
type Source interface {
	ListFiles(ctx context.Context) ([]string, error)
	OpenFile(ctx context.Context, name string) (io.ReadCloser, error)
}

// DirectorySource is the Source for the files in a directory and its subdirectories.
type DirectorySource string

// ListFiles returns the files' paths relative to the directory.
func (s DirectorySource) ListFiles(context.Context) ([]string, error) {
	// WalkDir's error would name "." instead of the directory.
	if _, err := os.ReadDir(string(s)); err != nil {
		return nil, err
	}
	var names []string
	err := fs.WalkDir(os.DirFS(string(s)), ".", func(name string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, name)
		}
		return err
	})
	return names, err
}

// OpenFile opens a file that ListFiles returned.
func (s DirectorySource) OpenFile(_ context.Context, name string) (io.ReadCloser, error) {
	return os.DirFS(string(s)).Open(name)
}
