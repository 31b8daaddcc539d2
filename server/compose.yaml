# Copy .env.example to .env, then run `docker compose up --detach --build` in this directory.
name: bellpack

services:
  api:
    build:
      context: ..
      dockerfile: server/Dockerfile
    restart: unless-stopped
    stop_grace_period: 60s
    env_file: .env
    environment:
      DATABASE_URL: postgres://bellpack@database/bellpack
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
    # A reverse proxy on the host terminates HTTPS and forwards to this port.
    ports:
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: bellpack
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, bellpack]
      interval: 5s
      retries: 12

volumes:
  database:
