"""Routes that exist only on the development server."""

from typing import cast

from flask import Blueprint
from sqlalchemy import select

from clearwell.api.route import route
from clearwell.api.schema import EmailAddress, Schema
from clearwell.auth.schemas import Entitlement
from clearwell.auth.users import get_or_create_user
from clearwell.context import get_services
from clearwell.database import db
from clearwell.mail.models import QueuedMail
from clearwell.mail.outbox import deliver_queued_mail
from dev.server.entitlements import grant_product
from dev.server.mailbox import MailboxMailer, MailboxMessage

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class MailboxQuery(Schema):
    email: EmailAddress | None = None


class Mailbox(Schema):
    messages: list[MailboxMessage]


class GrantRequest(Schema):
    email: EmailAddress
    product_id: str | None = "app.clearwell.pro"


@route(blueprint, "GET", "/mailbox", is_anonymous=True)
def list_mail(query: MailboxQuery) -> Mailbox:
    """Returns recent mail, newest first, including everything that was queued before this request."""
    deliver_queued_mail()
    # Locking waits for the deliveries that other threads have begun.
    db.session.execute(select(QueuedMail.id).order_by(QueuedMail.id).with_for_update())
    return Mailbox(messages=cast(MailboxMailer, get_services().mailer).list_messages(query.email))


@route(blueprint, "POST", "/pro", is_anonymous=True)
def grant_pro(body: GrantRequest) -> Entitlement:
    """Grants `productId` for a year, creating the account if needed. Null makes Pro expire."""
    user = get_or_create_user(body.email)
    grant_product(user, body.product_id)
    return Entitlement.model_validate(user)
