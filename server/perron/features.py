"""The routers of every feature."""

import perron.access_codes.routes
import perron.access_log.routes
import perron.alerts.routes
import perron.auth.routes
import perron.buildings.routes
import perron.calls.routes
import perron.calls.socket_handlers
import perron.calls.tasks
import perron.controllers.socket_handlers
import perron.devices.routes
import perron.devices.tasks
import perron.entry_points.routes
import perron.feed.routes
import perron.health.routes
import perron.kiosks.routes
import perron.kiosks.socket_handlers
import perron.kiosks.tasks
import perron.memberships.routes
import perron.memberships.tasks
import perron.presence.socket_handlers
import perron.presence.tasks
import perron.realtime.socket_handlers
import perron.resident_import.routes
import perron.retention.tasks
import perron.units.routes
import perron.unlocks.socket_handlers
import perron.unlocks.tasks

HTTP_ROUTERS = (
    perron.access_codes.routes.router,
    perron.access_log.routes.router,
    perron.alerts.routes.router,
    perron.auth.routes.router,
    perron.buildings.routes.router,
    perron.calls.routes.router,
    perron.devices.routes.router,
    perron.entry_points.routes.router,
    perron.feed.routes.router,
    perron.health.routes.router,
    perron.kiosks.routes.router,
    perron.memberships.routes.router,
    perron.resident_import.routes.router,
    perron.units.routes.router,
)

SOCKET_ROUTERS = (
    perron.calls.socket_handlers.socket_router,
    perron.controllers.socket_handlers.socket_router,
    perron.kiosks.socket_handlers.socket_router,
    perron.presence.socket_handlers.socket_router,
    perron.realtime.socket_handlers.socket_router,
    perron.unlocks.socket_handlers.socket_router,
)

TASK_ROUTERS = (
    perron.calls.tasks.task_router,
    perron.devices.tasks.task_router,
    perron.kiosks.tasks.task_router,
    perron.memberships.tasks.task_router,
    perron.presence.tasks.task_router,
    perron.retention.tasks.task_router,
    perron.unlocks.tasks.task_router,
)
