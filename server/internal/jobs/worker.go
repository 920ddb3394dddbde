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
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kosong/internal/sgtime"
)

const (
	concurrency = 4
	// asynq's default of 1 s would delay every alert by as much.
	taskCheckInterval = 100 * time.Millisecond
	// Replicas enqueue a scheduled task at the same moment; the copies within this period are dropped.
	scheduleUniquenessTTL = time.Minute
	shutdownTimeout       = 20 * time.Second
)

// Dependencies holds what the tasks need.
type Dependencies struct {
	DB    *gorm.DB
	Redis redis.UniversalClient
	// RedisNamespace prefixes the queue name.
	RedisNamespace string
	Clock          clockwork.Clock
	Logger         *slog.Logger
}

// task describes one kind of background work.
type task struct {
	name string
	// schedule is a cron expression in Singapore time.
	schedule          string
	runsAtStartup     bool
	runsAfterSnapshot bool
	timeout           time.Duration
	// A run that returns an error is repeated up to maxRetryCount times, retryDelay apart.
	maxRetryCount int
	retryDelay    time.Duration
	run           func(ctx context.Context) error
}

// Worker runs the tasks.
type Worker struct {
	Dependencies
	queueName string
	client    *asynq.Client
	tasks     map[string]task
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
		Concurrency:       concurrency,
		Queues:            map[string]int{w.queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{w.Logger},
		LogLevel:          asynq.WarnLevel,
		RetryDelayFunc: func(_ int, _ error, queued *asynq.Task) time.Duration {
			return w.tasks[queued.Type()].retryDelay
		},
	})
}

func (w *Worker) startScheduler() (*asynq.Scheduler, error) {
	scheduler := asynq.NewSchedulerFromRedisClient(w.Redis, &asynq.SchedulerOpts{
		Location: sgtime.Location,
		Logger:   asynqLogger{w.Logger},
		LogLevel: asynq.FatalLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				w.Logger.Error("scheduled task was not enqueued", "error", err)
			}
		},
	})
	for _, task := range w.tasks {
		if _, err := scheduler.Register(task.schedule, w.newQueueTask(task), asynq.Unique(scheduleUniquenessTTL)); err != nil {
			return nil, fmt.Errorf("schedule task %s at %q: %w", task.name, task.schedule, err)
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
	if err != nil {
		w.Logger.Error("task failed", "task", task.name, "error", err)
	}
	return err
}
