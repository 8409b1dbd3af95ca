from typing import Annotated

from pydantic import Field

from clearwell.api.schema import Schema
from clearwell.auth.models import Store

# Both a JWS and a purchase token consist of base64url segments.
StoreToken = Annotated[str, Field(max_length=65_536, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")]


class ReceiptRequest(Schema):
    store: Store
    product_id: Annotated[str, Field(max_length=200)]
    """Not trusted: the product comes from the store's own record."""
    token: StoreToken
    """Apple's signed transaction, or Google's purchase token."""


class AppleNotificationRequest(Schema):
    signed_payload: StoreToken
