import json
from base64 import b64decode

import pytest
from pydantic import ValidationError

from clearwell.billing.stores import create_app_store, create_play_store
from clearwell.settings import Settings
from dev.server.app_store_signer import APP_ID
from tests.fakes.google_play import build_service_account_info
from tests.support.billing import PRO


@pytest.fixture
def configure_stores(settings, tmp_path):
    def build_settings(content):
        path = tmp_path / "credentials"
        path.write_bytes(content)
        files = {"apple_root_certificate_file": path, "google_service_account_file": path}
        return Settings(**settings.model_dump() | files | {"apple_app_id": APP_ID})

    return build_settings


def test_stores_are_off_by_default(settings):
    assert (create_app_store(settings), create_play_store(settings)) == (None, None)


def test_app_store_trusts_the_configured_root(configure_stores, apple, owner):
    app_store = create_app_store(configure_stores(b64decode(apple.signer.x5c[2])))

    assert app_store.verify_transaction(apple.sign_payload(apple.buy_product(PRO, owner.id))).is_paid


def test_play_store_reads_the_service_account_key(configure_stores):
    assert create_play_store(configure_stores(json.dumps(build_service_account_info()).encode())) is not None


@pytest.mark.parametrize(
    ("create_store", "variable"),
    [(create_app_store, "APPLE_ROOT_CERTIFICATE_FILE"), (create_play_store, "GOOGLE_SERVICE_ACCOUNT_FILE")],
)
def test_wrong_file_stops_the_server(configure_stores, create_store, variable):
    with pytest.raises(SystemExit, match=variable):
        create_store(configure_stores(b"{}"))


def test_app_id_without_a_root_certificate_is_invalid(settings):
    with pytest.raises(ValidationError, match="APPLE_ROOT_CERTIFICATE_FILE"):
        Settings(**settings.model_dump() | {"apple_app_id": APP_ID})
