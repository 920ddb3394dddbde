package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kosong/internal/database"
)

const (
	connectTimeout          = 5 * time.Second
	missingDatabaseSQLState = "3D000"
)

// openDatabase creates the database if it is missing, and migrates it.
func openDatabase(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	if err := createMissingDatabase(ctx, databaseURL); err != nil {
		return nil, err
	}
	db, err := database.Open(databaseURL)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}

func createMissingDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("invalid DATABASE_URL or POSTGRES_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}

	address := net.JoinHostPort(config.Host, strconv.Itoa(int(config.Port)))
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isServerError:
		return fmt.Errorf("cannot reach PostgreSQL at %s: start it, or set POSTGRES_URL", address)
	case serverError.Code != missingDatabaseSQLState:
		return fmt.Errorf("PostgreSQL at %s refused the connection (%s): set POSTGRES_URL", address, serverError.Message)
	}

	name := config.Database
	config.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}

// pingRedis fails early with one line. The application itself tolerates a Redis outage and keeps retrying.
func pingRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a valid redis:// URL")
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot reach Redis at %s: start it, or set REDIS_URL (%w)", options.Addr, err)
	}
	return nil
}
