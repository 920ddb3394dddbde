# One host with the server, PostgreSQL and Redis. Settings come from .env; see docs/operations.md.
name: kosong

x-kosong: &kosong
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://kosong@postgres/kosong?sslmode=disable
    # Outside the URL, the password needs no percent-encoding.
    PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    REDIS_URL: redis://redis:6379
    HTTP_ADDR: :8080
    METRICS_ADDR: :9090
  read_only: true

# Docker's default log driver never rotates.
x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  migrate:
    <<: *kosong
    command: migrate
    depends_on:
      postgres:
        condition: service_healthy

  server:
    <<: [*kosong, *service]
    # Loopback only: a reverse proxy on the host terminates TLS.
    ports:
      - 127.0.0.1:8080:8080
      - 127.0.0.1:9090:9090
    # The drain takes up to 20 s, and Docker's default is 10 s.
    stop_grace_period: 30s
    depends_on:
      migrate:
        condition: service_completed_successfully
      redis:
        condition: service_started

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: kosong
      POSTGRES_DB: kosong
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      # Over TCP, because the temporary server of the first start listens only on its Unix socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, kosong]
      interval: 5s
      retries: 12

  redis:
    <<: *service
    image: redis:7
    # Redis holds nothing that must survive a restart.
    command: [redis-server, --save, '']

volumes:
  postgres-data:
