"""The institute's STUN and TURN servers, with credentials in coturn's use-auth-secret scheme."""

import hmac
from base64 import b64encode
from datetime import timedelta

from chalkline.config import get_settings
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.live_classes.schemas import IceServer

CREDENTIAL_LIFETIME = timedelta(hours=12)


def list_ice_servers(actor: Actor) -> list[IceServer]:
    settings = get_settings()
    if not settings.ice_server_urls:
        return []
    expiry_timestamp = int((get_current_time() + CREDENTIAL_LIFETIME).timestamp())
    username = f"{expiry_timestamp}:{actor.member_id}"
    secret = settings.turn_secret.get_secret_value()
    credential = b64encode(hmac.digest(secret.encode(), username.encode(), "sha1")).decode()
    return [IceServer(urls=settings.ice_server_urls, username=username, credential=credential)]
