"""Short-lived credentials for coturn's `use-auth-secret` mode."""

import base64
import hmac

from perron.calls.schemas import IceServer
from perron.context import AppContext


def issue_ice_servers(context: AppContext, room_name: str) -> list[IceServer]:
    settings = context.settings
    if not settings.turn_urls or settings.turn_secret is None:
        return []
    expires_at = context.clock.get_time_after(settings.turn_credential_lifetime_seconds)
    username = f"{int(expires_at.timestamp())}:{room_name}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    credential = base64.b64encode(digest).decode()
    return [IceServer(urls=settings.turn_urls, username=username, credential=credential)]
