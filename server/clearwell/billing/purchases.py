"""The state of a subscription, in one form for both stores."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from clearwell.auth.models import Store


class InvalidReceiptError(Exception):
    """The receipt is malformed or forged, or is for another app or product."""


class StoreUnavailableError(Exception):
    """The store gave no answer about the receipt, so a retry may succeed."""


class StorePayload(BaseModel):
    """Base of the stores' JSON documents. Unknown fields are ignored, because the stores add fields."""

    model_config = ConfigDict(alias_generator=to_camel)


@dataclass(frozen=True)
class Renewal:
    will_renew: bool
    grace_expires_at: datetime | None = None


@dataclass(frozen=True)
class Purchase:
    store: Store
    # Apple's `originalTransactionId` or Google's purchase token. Both survive renewals.
    store_key: str
    product_id: str
    # The user id that the app passed to the store. None for a purchase made outside the app.
    account_id: UUID | None
    purchased_at: datetime
    reported_at: datetime
    expires_at: datetime
    # False when refunded, replaced, paused or on hold, whatever `expires_at` says.
    is_paid: bool
    is_test: bool
    # None for a bare Apple transaction, which says nothing about renewal.
    renewal: Renewal | None
    replaced_store_key: str | None = None
    needs_acknowledgement: bool = False
