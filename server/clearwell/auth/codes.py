"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from clearwell.api.errors import ApiError
from clearwell.auth.models import EmailCode
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.keys import compute_keyed_hash
from clearwell.mail.message import Mail
from clearwell.mail.outbox import queue_mail
from clearwell.rate_limits.enforcement import enforce_rate_limits, get_client_network
from clearwell.rate_limits.limiter import RateLimit

CODE_LIFETIME = timedelta(minutes=10)
MAX_GUESSES_PER_CODE = 5

SENDS_PER_NETWORK = RateLimit("code-sends-per-network", 50, timedelta(hours=1))
SENDS_PER_ADDRESS = (
    RateLimit("code-sends-per-minute", 1, timedelta(minutes=1)),
    RateLimit("code-sends-per-hour", 5, timedelta(hours=1)),
)
GUESSES_PER_ADDRESS = (
    RateLimit("code-guesses-per-hour", 20, timedelta(hours=1)),
    RateLimit("code-guesses-per-day", 50, timedelta(days=1)),
)


@dataclass(frozen=True)
class CodePurpose:
    """A code is valid for its own purpose only. `subject` and `body` contain the field `{code}`."""

    name: str
    subject: str
    body: str


SIGN_IN = CodePurpose(
    name="sign_in",
    subject="{code} is your Clearwell sign-in code",
    body=(
        "Your Clearwell sign-in code is {code}\n\n"
        "It works once, for the next 10 minutes. If you didn't ask for it, you can ignore this email.\n"
    ),
)


def send_code(email: str, purpose: CodePurpose) -> UUID:
    """Queues a new code, which replaces any earlier one, and returns its request id. Raises 429."""
    enforce_rate_limits(get_client_network(), SENDS_PER_NETWORK)
    enforce_rate_limits(f"{purpose.name}:{email}", *SENDS_PER_ADDRESS)
    request_id = uuid4()
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "request_id": request_id,
        "code_hash": _hash_code(request_id, code),
        "guess_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose.name, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    mail = Mail(
        recipient=email, subject=purpose.subject.format(code=code), body=purpose.body.format(code=code)
    )
    queue_mail(mail, CODE_LIFETIME)
    return request_id


def consume_code(email: str, purpose: CodePurpose, request_id: UUID, code: str) -> None:
    """Raises unless `code` is right. A wrong guess commits, so call this before any other write."""
    email_code = db.session.scalar(
        select(EmailCode)
        .filter_by(request_id=request_id, email=email, purpose=purpose.name)
        .with_for_update()
    )
    if email_code is None or not _is_usable(email_code):
        raise ApiError(400, "code_expired", "The code has expired, was replaced or was guessed too often.")
    enforce_rate_limits(f"{purpose.name}:{email}", *GUESSES_PER_ADDRESS)
    if not hmac.compare_digest(email_code.code_hash, _hash_code(request_id, code)):
        email_code.guess_count += 1
        db.session.commit()
        raise ApiError(400, "invalid_code", "code does not match.")
    db.session.delete(email_code)


def delete_expired_codes() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))


def _is_usable(email_code: EmailCode) -> bool:
    return email_code.expires_at > get_current_time() and email_code.guess_count < MAX_GUESSES_PER_CODE


def _hash_code(request_id: UUID, code: str) -> bytes:
    return compute_keyed_hash("email-code", f"{request_id}:{code}")
