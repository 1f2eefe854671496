"""Prometheus metrics. They are served on their own port, never by the public API."""

from prometheus_client import Counter, Histogram

REQUEST_SECONDS = Histogram(
    "perron_request_seconds",
    "Handling time of HTTP requests and socket events",
    ["transport", "operation", "outcome"],
)
CALL_RINGS = Counter("perron_call_rings", "Calls that started ringing")
CALL_ANSWER_SECONDS = Histogram(
    "perron_call_answer_seconds",
    "Time from the start of ringing to the winning answer",
    buckets=(2, 5, 10, 15, 20, 30, 45, 60),
)
UNLOCKS = Counter("perron_unlocks", "Unlock attempts", ["method", "result"])
