# Untried: it has not been run. Set POSTGRES_PASSWORD (letters and digits) in .env first.
services:
  club:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 4000
      DATA_DIR: /data
      DATABASE_URL: postgres://club:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/club
    ports:
      # Loopback only: an HTTPS proxy on the host stands in front.
      - 127.0.0.1:4000:4000
    volumes:
      - club:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: club
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username club
      interval: 2s
      retries: 30

volumes:
  club:
  database:
