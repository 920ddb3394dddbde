// Package jobs schedules and runs the background tasks on asynq.
//
// Every replica schedules every task, and a missed run is not repeated. Each task is therefore idempotent and
// reads what is due from PostgreSQL, so that losing Redis loses no work.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kosong/internal/archive"
	"kosong/internal/lta"
	"kosong/internal/metrics"
)

const (
	concurrency = 4
	// asynq's default of 1 s would delay every alert by as much.
	taskCheckInterval = 100 * time.Millisecond
	retryDelay        = time.Second
	// While a scheduled task is queued or running, for at most this long, no replica schedules another.
	scheduleUniquenessTTL = time.Minute
	shutdownTimeout       = 20 * time.Second
)

// Dependencies holds what the tasks need.
type Dependencies struct {
	DB    *gorm.DB
	Redis *redis.Client
	// RedisNamespace prefixes the names of the queue and the announcement channel.
	RedisNamespace string
	Clock          clockwork.Clock
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
	Feed           *lta.Client
	// Archive is nil when feed files are not archived.
	Archive *archive.Archive
	Alerts  AlertTasks
}

// Worker runs the tasks.
type Worker struct {
	Dependencies
	queueName string
	client    *asynq.Client
	tasks     map[string]task
	// skippedSlotUnix is the start of the last slot whose poll failed on this worker.
	skippedSlotUnix atomic.Int64
}

// NewWorker returns a worker that has not started.
func NewWorker(dependencies Dependencies) *Worker {
	w := &Worker{
		Dependencies: dependencies,
		queueName:    dependencies.RedisNamespace + ":tasks",
		client:       asynq.NewClientFromRedisClient(dependencies.Redis),
		tasks:        map[string]task{},
	}
	for _, task := range w.listTasks() {
		w.tasks[task.name] = task
	}
	return w
}

// Run schedules and processes tasks until ctx ends, then waits for the running ones.
// Redis need not be reachable: processing starts or resumes when it is.
func (w *Worker) Run(ctx context.Context) error {
	server := w.newQueueServer()
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()

	scheduler, err := w.startScheduler()
	if err != nil {
		return err
	}
	defer scheduler.Shutdown()

	w.enqueueTasks(ctx, func(t task) bool { return t.runsAtStartup })
	<-ctx.Done()
	return nil
}

func (w *Worker) newQueueServer() *asynq.Server {
	return asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.queueName: 1},
		TaskCheckInterval:        taskCheckInterval,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
		DelayedTaskCheckInterval: retryDelay,
		RetryDelayFunc:           func(int, error, *asynq.Task) time.Duration { return retryDelay },
	})
}

func (w *Worker) startScheduler() (*asynq.Scheduler, error) {
	scheduler := asynq.NewSchedulerFromRedisClient(w.Redis, &asynq.SchedulerOpts{
		Logger:   asynqLogger{w.Logger},
		LogLevel: asynq.FatalLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				w.Logger.Error("scheduled task was not enqueued", "error", err)
			}
		},
	})
	for _, task := range w.tasks {
		schedule := "@every " + task.interval.String()
		if _, err := scheduler.Register(schedule, w.newQueueTask(task), asynq.Unique(scheduleUniquenessTTL)); err != nil {
			return nil, fmt.Errorf("schedule task %s at %q: %w", task.name, schedule, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return nil, fmt.Errorf("start scheduler: %w", err)
	}
	return scheduler, nil
}

// enqueueTasks enqueues the selected tasks. A failure is only logged, since each task also has a schedule.
func (w *Worker) enqueueTasks(ctx context.Context, isSelected func(task) bool) {
	for _, task := range w.tasks {
		if !isSelected(task) {
			continue
		}
		if _, err := w.client.EnqueueContext(ctx, w.newQueueTask(task)); err != nil {
			w.Logger.Error("task was not enqueued", "task", task.name, "error", err)
		}
	}
}

func (w *Worker) newQueueTask(t task) *asynq.Task {
	return asynq.NewTask(t.name, nil, asynq.Queue(w.queueName), asynq.Timeout(t.timeout), asynq.MaxRetry(t.maxRetryCount))
}

func (w *Worker) processTask(ctx context.Context, queued *asynq.Task) error {
	task, isKnown := w.tasks[queued.Type()]
	if !isKnown {
		return fmt.Errorf("unknown task %q: %w", queued.Type(), asynq.SkipRetry)
	}
	err := task.run(ctx)
	if err == nil {
		return nil
	}
	w.Logger.Error("task failed", "task", task.name, "error", err)
	if retryCount, _ := asynq.GetRetryCount(ctx); retryCount < task.maxRetryCount {
		return err
	}
	// asynq would archive the task and keep its uniqueness lock, which blocks the next scheduled run.
	return asynq.RevokeTask
}
