package app

import (
	"cmp"

	"kosong/internal/archive"
	"kosong/internal/digest"
	"kosong/internal/jobs"
	"kosong/internal/lta"
	"kosong/internal/push"
)

func (a *App) newWorker(digests *digest.Service) (*jobs.Worker, error) {
	var sender push.Sender = push.NewRedisSender(a.redis, a.settings.RedisNamespace)
	if a.options.WrapPushSender != nil {
		sender = a.options.WrapPushSender(sender)
	}
	dependencies := jobs.Dependencies{
		DB:             a.db,
		Redis:          a.redis,
		RedisNamespace: a.settings.RedisNamespace,
		Clock:          a.options.Clock,
		Logger:         a.options.Logger,
		Metrics:        a.metrics,
		Feed:           lta.NewClient(cmp.Or(a.settings.LTABatchURL, lta.BatchURL), a.settings.LTAAccountKey),
		Alerts:         jobs.AlertTasks{DB: a.db, Clock: a.options.Clock, Sender: sender, Digests: digests},
	}
	if a.settings.ArchiveURL != "" {
		var err error
		if dependencies.Archive, err = archive.New(a.settings.ArchiveURL, a.settings.S3); err != nil {
			return nil, err
		}
	}
	return jobs.NewWorker(dependencies), nil
}
