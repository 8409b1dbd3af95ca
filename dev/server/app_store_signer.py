"""Signs transactions as the App Store does, with a certificate chain of its own."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from clearwell.billing.app_store import AppStore
from clearwell.billing.apple_jws import INTERMEDIATE_OID, RECEIPT_SIGNER_OID

BUNDLE_ID = "app.clearwell"
APP_ID = 1234567890
BILLING_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class _Issuer:
    name: x509.Name
    key: ec.EllipticCurvePrivateKey


def _derive_issuer(common_name: str) -> _Issuer:
    """The key depends on `common_name` alone, so that receipts stay valid across restarts."""
    secret = int.from_bytes(sha256(common_name.encode()).digest()[:24])
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    return _Issuer(name, ec.derive_private_key(secret, ec.SECP256R1()))


def _issue_certificate(
    subject: _Issuer, issuer: _Issuer, marker_oid: x509.ObjectIdentifier | None, *, is_ca: bool
) -> x509.Certificate:
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject.name)
        .issuer_name(issuer.name)
        .public_key(subject.key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2049, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid is not None:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, b"\x05\x00"), critical=False)
    return builder.sign(issuer.key, SHA256())


def to_epoch_ms(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)


def build_transaction(product_id: str, user_id: object, purchased_at: datetime) -> dict[str, object]:
    transaction_id = str(uuid4().int % 10**16)
    return {
        "bundleId": BUNDLE_ID,
        "environment": "Sandbox",
        "type": "Auto-Renewable Subscription",
        "productId": product_id,
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "appAccountToken": str(user_id),
        "purchaseDate": to_epoch_ms(purchased_at),
        "expiresDate": to_epoch_ms(purchased_at + BILLING_PERIOD),
        "signedDate": to_epoch_ms(purchased_at),
    }


class AppStoreSigner:
    def __init__(
        self,
        name: str = "Stand-in store",
        leaf_oid: x509.ObjectIdentifier | None = RECEIPT_SIGNER_OID,
        intermediate_oid: x509.ObjectIdentifier | None = INTERMEDIATE_OID,
    ) -> None:
        root, intermediate, leaf = (_derive_issuer(f"{name} {level}") for level in ("root", "CA", "signer"))
        self._key = leaf.key
        self._root_certificate = _issue_certificate(root, root, None, is_ca=True)
        chain = [
            _issue_certificate(leaf, intermediate, leaf_oid, is_ca=False),
            _issue_certificate(intermediate, root, intermediate_oid, is_ca=True),
            self._root_certificate,
        ]
        self.x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in chain]

    def sign_payload(self, payload: dict[str, object], x5c: list[str] | None = None) -> str:
        return jwt.encode(payload, self._key, algorithm="ES256", headers={"x5c": x5c or self.x5c})

    def create_app_store(self) -> AppStore:
        """Returns the production verifier, with this signer's root in place of Apple's."""
        return AppStore(self._root_certificate, BUNDLE_ID, APP_ID)
