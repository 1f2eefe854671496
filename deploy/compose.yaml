name: perron

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    DATABASE_URL: postgresql://perron:${POSTGRES_PASSWORD:?}@postgres/perron
    REDIS_URL: redis://redis:6379/0
    TURN_URLS: turn:${PERRON_DOMAIN:?}:3478?transport=udp,turn:${PERRON_DOMAIN:?}:3478?transport=tcp
    # Only the proxy reaches the API from this network, and it overwrites X-Forwarded-For.
    TRUSTED_PROXIES: 172.28.0.0/24
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9100
  volumes:
    - snapshots:/var/lib/perron/snapshots
  init: true
  # Longer than an unlock's 8 s timeout, so a deployment never cuts one short.
  stop_grace_period: 20s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  migrate:
    <<: *server
    command: [alembic, upgrade, head]
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    command: [perron-server, api]
    deploy:
      replicas: 2
    # Each socket is an open file, and the default soft limit can be 1,024.
    ulimits:
      nofile: 65536
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready', timeout=3)
      interval: 10s

  worker:
    <<: *server
    command: [perron-server, worker]

  scheduler:
    <<: *server
    command: [perron-server, scheduler]

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: perron
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start accepts only local connections.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, perron]
      interval: 5s

  redis:
    <<: *service
    image: redis:7
    command: [redis-server, --appendonly, 'yes']
    volumes:
      - redis:/data
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

  coturn:
    <<: *service
    image: coturn/coturn:4.9.0
    # Publishing the relay's port range one port at a time is too slow.
    network_mode: host
    command:
      - --realm=${PERRON_DOMAIN:?}
      - --external-ip=${PUBLIC_IP_ADDRESS:?}
      - --static-auth-secret=${TURN_SECRET:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

  proxy:
    <<: *service
    image: caddy:2
    environment:
      PERRON_DOMAIN: ${PERRON_DOMAIN:?}
    # IPv4 only: Docker would give all IPv6 clients one source address, and so one rate limit.
    ports:
      - 0.0.0.0:80:80
      - 0.0.0.0:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24

volumes:
  caddy:
  postgres:
  redis:
  snapshots:
