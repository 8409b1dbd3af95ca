"""Verifies the JSON Web Signatures of the App Store, offline."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, BaseModel, Field

from clearwell.billing.purchases import InvalidReceiptError, StorePayload

# Apple's root also certifies developers' keys. Only these two markers set the App Store's own apart.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

INVALID_TOKEN_ERRORS = (
    jwt.PyJWTError,
    OverflowError,
    ValueError,
    VerificationError,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class _Header(BaseModel):
    x5c: list[str] = Field(min_length=3, max_length=3)


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_jws(token: str, root: x509.Certificate, payload_type: type[PayloadT]) -> PayloadT:
    """Returns the payload of `token`. Raises `InvalidReceiptError` unless its signer chains to `root`."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(token))
        payload = payload_type.model_validate(jwt.decode(token, options={"verify_signature": False}))
        jwt.decode(token, verify_chain(header.x5c, root, payload.signed_date), algorithms=["ES256"])
    except INVALID_TOKEN_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification failed: {error}") from error
    return payload


def verify_chain(x5c: list[str], root: x509.Certificate, signed_at: datetime) -> EllipticCurvePublicKey:
    """Returns the leaf's key. The sender's own root, `x5c[2]`, is never trusted."""
    leaf, intermediate = (x509.load_der_x509_certificate(b64decode(item)) for item in x5c[:2])
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default leaf policy is for TLS, and requires a subject alternative name.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise ValueError("the leaf is not issued by the intermediate in x5c")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("the leaf's key is not an elliptic curve key")
    return public_key
