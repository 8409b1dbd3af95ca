import json
from base64 import b64decode, b64encode, urlsafe_b64encode
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256

from clearwell.billing.apple_jws import verify_chain
from clearwell.billing.purchases import InvalidReceiptError
from dev.server.app_store_signer import AppStoreSigner, build_transaction, to_epoch_ms

PURCHASED_AT = datetime(2027, 3, 1, 9, 40, tzinfo=UTC)
TRANSACTION = build_transaction("app.clearwell.pro", uuid4(), PURCHASED_AT)
SIGNER = AppStoreSigner()
UNTRUSTED_SIGNER = AppStoreSigner("Untrusted")


def replace_segment(token, index, content):
    segments = token.split(".")
    segments[index] = urlsafe_b64encode(content).decode().rstrip("=")
    return ".".join(segments)


def replace_version(certificate):
    version_3, version_10 = b"\xa0\x03\x02\x01\x02", b"\xa0\x03\x02\x01\x09"
    return b64encode(b64decode(certificate).replace(version_3, version_10)).decode()


INVALID_TOKENS = {
    "deeply nested header": replace_segment(SIGNER.sign_payload(TRANSACTION), 0, b"[" * 40_000),
    "deeply nested payload": replace_segment(SIGNER.sign_payload(TRANSACTION), 1, b"[" * 40_000),
    "unknown X.509 version": SIGNER.sign_payload(TRANSACTION, [replace_version(item) for item in SIGNER.x5c]),
    "not a JWS": "receipt",
    "other root": UNTRUSTED_SIGNER.sign_payload(TRANSACTION),
    "other chain with our root appended": UNTRUSTED_SIGNER.sign_payload(
        TRANSACTION, [*UNTRUSTED_SIGNER.x5c[:2], SIGNER.x5c[2]]
    ),
    "other leaf under our intermediate": UNTRUSTED_SIGNER.sign_payload(
        TRANSACTION, [UNTRUSTED_SIGNER.x5c[0], *SIGNER.x5c[1:]]
    ),
    "our chain with another key": UNTRUSTED_SIGNER.sign_payload(TRANSACTION, SIGNER.x5c),
    "altered payload": replace_segment(
        SIGNER.sign_payload(TRANSACTION),
        1,
        json.dumps(TRANSACTION | {"productId": "app.clearwell.pro.seats25"}).encode(),
    ),
    "unsigned": jwt.encode(TRANSACTION, None, algorithm="none", headers={"x5c": SIGNER.x5c}),
    "HS256": jwt.encode(TRANSACTION, SIGNER.x5c[0], algorithm="HS256", headers={"x5c": SIGNER.x5c}),
    "two certificates": SIGNER.sign_payload(TRANSACTION, SIGNER.x5c[:2]),
    "malformed certificates": SIGNER.sign_payload(TRANSACTION, ["abc", "é", ""]),
    "leaf without marker": AppStoreSigner(leaf_oid=None).sign_payload(TRANSACTION),
    "intermediate without marker": AppStoreSigner(intermediate_oid=None).sign_payload(TRANSACTION),
    "signed after the certificate expired": SIGNER.sign_payload(
        TRANSACTION | {"signedDate": to_epoch_ms(datetime(2050, 1, 1, tzinfo=UTC))}
    ),
    "signed in the year 1": SIGNER.sign_payload(TRANSACTION | {"signedDate": "0001-01-01T00:00:00+14:00"}),
    "other app": SIGNER.sign_payload(TRANSACTION | {"bundleId": "com.example.other"}),
    "unknown product": SIGNER.sign_payload(TRANSACTION | {"productId": "app.clearwell.coins"}),
    "Xcode environment": SIGNER.sign_payload(TRANSACTION | {"environment": "Xcode"}),
    "no expiry": SIGNER.sign_payload(TRANSACTION | {"expiresDate": None}),
}


def test_transaction_dates_are_epoch_milliseconds():
    purchase = SIGNER.create_app_store().verify_transaction(SIGNER.sign_payload(TRANSACTION))

    assert purchase.expires_at == datetime(2027, 3, 31, 9, 40, tzinfo=UTC)


@pytest.mark.parametrize("case", INVALID_TOKENS)
def test_invalid_transaction_is_refused(case):
    with pytest.raises(InvalidReceiptError):
        SIGNER.create_app_store().verify_transaction(INVALID_TOKENS[case])


def test_apples_production_chain_is_accepted():
    fixture_path = Path(__file__).parents[1] / "fixtures" / "apple_certificate_chain.json"
    x5c = json.loads(fixture_path.read_text())["x5c"]
    leaf, _, root = (x509.load_der_x509_certificate(b64decode(item)) for item in x5c)

    public_key = verify_chain(x5c, root, datetime(2023, 4, 12, tzinfo=UTC))

    assert root.fingerprint(SHA256()).hex().startswith("63343abfb89a6a03ebb57e9b3f5fa7be")
    assert public_key == leaf.public_key()
