# Build context: server/
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2,<3" && python -m venv /opt/perron
ENV VIRTUAL_ENV=/opt/perron
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile
COPY perron perron
RUN /opt/perron/bin/pip install --no-cache-dir --no-deps .

FROM python:3.11-slim
RUN useradd --system --create-home --home-dir /var/lib/perron perron \
    && install -d -o perron /var/lib/perron/snapshots
COPY --from=build /opt/perron /opt/perron
WORKDIR /app
COPY alembic.ini ./
COPY migrations migrations
ENV PATH=/opt/perron/bin:$PATH API_HOST=0.0.0.0
USER perron
EXPOSE 8000
CMD ["perron-server", "api"]
