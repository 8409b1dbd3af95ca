"""Keys derived from SECRET_KEY, so that no key serves two purposes."""

import hmac

from clearwell.context import get_settings


def derive_key(purpose: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def compute_keyed_hash(purpose: str, message: str) -> bytes:
    return hmac.digest(derive_key(purpose), message.encode(), "sha256")
