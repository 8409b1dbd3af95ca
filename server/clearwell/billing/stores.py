"""Builds the stores' clients from the settings. A store without credentials is None, and grants nothing."""

import json

from cryptography import x509

from clearwell.billing.app_store import AppStore
from clearwell.billing.play_store import PlayStore
from clearwell.settings import Settings


def create_app_store(settings: Settings) -> AppStore | None:
    if settings.apple_root_certificate_file is None or settings.apple_app_id is None:
        return None
    try:
        root_certificate = x509.load_der_x509_certificate(settings.apple_root_certificate_file.read_bytes())
    except ValueError:
        raise SystemExit("APPLE_ROOT_CERTIFICATE_FILE is not a DER certificate (.cer).") from None
    return AppStore(root_certificate, settings.bundle_id, settings.apple_app_id)


def create_play_store(settings: Settings) -> PlayStore | None:
    if settings.google_service_account_file is None:
        return None
    try:
        return PlayStore(json.loads(settings.google_service_account_file.read_bytes()), settings.bundle_id)
    except ValueError:
        raise SystemExit("GOOGLE_SERVICE_ACCOUNT_FILE is not the JSON key of a service account.") from None
