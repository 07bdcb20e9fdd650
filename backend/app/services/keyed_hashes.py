import hmac
import json

from app.config import Settings


def compute_keyed_hash(settings: Settings, purpose: str, *values: str) -> str:
    """Return the HMAC of `values` in hexadecimal. A hash is valid for one `purpose` only."""
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.new(secret_key, json.dumps([purpose, *values]).encode(), "sha256").hexdigest()
