"""Hints for the live gateway. PostgreSQL delivers a NOTIFY only if its transaction commits."""

import json
from uuid import UUID

from sqlalchemy import func, select

from clearwell.database import db

NOTIFY_CHANNEL = "clearwell_changes"


def notify_property_changed(property_id: UUID) -> None:
    _send_notification({"type": "propertyChanged", "propertyId": str(property_id)})


def notify_account_changed(user_id: UUID) -> None:
    """Announces a change to the user's memberships, invites, profile or entitlement."""
    _send_notification({"type": "accountChanged", "userId": str(user_id)})


def _send_notification(payload: dict[str, str]) -> None:
    db.session.connection().execute(select(func.pg_notify(NOTIFY_CHANNEL, json.dumps(payload))))
