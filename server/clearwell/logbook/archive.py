"""The worker's job that mails last month's PDF to each owner who asked for it."""

import logging
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError

from clearwell.auth.models import User
from clearwell.context import get_current_time
from clearwell.database import db, try_advisory_lock
from clearwell.logbook.builder import LogbookTooLargeError, build_logbook, get_file_name
from clearwell.logbook.display.times import get_next_month
from clearwell.logbook.models import LogbookArchive
from clearwell.logbook.pdf.document import render_pdf
from clearwell.mail.message import Attachment, Mail
from clearwell.mail.outbox import queue_mail
from clearwell.properties.models import Property

logger = logging.getLogger(__name__)

# A month ends last at UTC-12.
LAST_ZONE_DELAY = timedelta(hours=12)
MAIL_FOOTER = "To stop these emails, edit the property in Clearwell and turn off the monthly archive."


def queue_monthly_archives() -> None:
    """Queues each due mail in its own transaction, so that one failure delays no other property."""
    month = _get_last_ended_month()
    for property_id in db.session.scalars(_select_due_properties(month).with_only_columns(Property.id)).all():
        try:
            _queue_archive(property_id, month)
            db.session.commit()
        except OperationalError:
            raise
        except Exception:
            db.session.rollback()
            logger.exception(
                "Archive of property %s for %s failed, retrying in the next run", property_id, month
            )


def _get_last_ended_month() -> date:
    current_month = (get_current_time() - LAST_ZONE_DELAY).date().replace(day=1)
    return (current_month - timedelta(days=1)).replace(day=1)


def _select_due_properties(month: date) -> Select[Property, str]:
    """Selects each property whose mail for `month` is not queued yet, with its owner's address."""
    return (
        select(Property, User.email)
        .join(User, User.id == Property.owner_id)
        .where(
            Property.is_archive_enabled,
            Property.deleted_at.is_(None),
            Property.created_at < datetime.combine(get_next_month(month), time(), UTC) + LAST_ZONE_DELAY,
            User.pro_until > get_current_time(),
            ~exists().where(LogbookArchive.property_id == Property.id, LogbookArchive.month == month),
        )
    )


def _queue_archive(property_id: UUID, month: date) -> None:
    # The lock only avoids duplicate rendering. The insert below decides which worker queues the mail.
    if not try_advisory_lock(f"archive:{property_id}"):
        return
    due_row = db.session.execute(_select_due_properties(month).where(Property.id == property_id)).first()
    if due_row is None:
        return
    property_row, owner_email = due_row
    # Rendering comes first, because the insert's foreign key locks the property against pushes.
    mail = _build_mail(property_row, owner_email, month)
    statement = insert(LogbookArchive).values(
        property_id=property_id, month=month, queued_at=get_current_time()
    )
    if db.session.scalar(statement.on_conflict_do_nothing().returning(LogbookArchive.property_id)):
        queue_mail(mail)


def _build_mail(property_row: Property, recipient: str, month: date) -> Mail:
    subject = f"{property_row.name}: logbook for {month:%B %Y}"
    introduction = f"The {month:%B %Y} logbook of {property_row.name}"
    try:
        logbook = build_logbook(property_row, month)
    except LogbookTooLargeError:
        body = f"{introduction} has too many readings to attach. Export it from the Logbook tab in Clearwell."
        return Mail(recipient=recipient, subject=subject, body=f"{body}\n\n{MAIL_FOOTER}\n")
    body = (
        f"{introduction} is attached. Keep it with your inspection records.\n\n"
        "It has every reading that was synced when this email was sent. If a phone was offline, "
        "export the month again from the Logbook tab."
    )
    attachment = Attachment(
        filename=get_file_name(logbook), media_type="application/pdf", content=render_pdf(logbook)
    )
    return Mail(
        recipient=recipient, subject=subject, body=f"{body}\n\n{MAIL_FOOTER}\n", attachments=[attachment]
    )
