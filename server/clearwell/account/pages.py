"""The web pages that delete an account without the app: email, code, summary and confirmation.

They use no cookie. Each form carries its own proof, so another site cannot submit one for a user.
"""

import math
from datetime import timedelta
from uuid import UUID

from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue
from itsdangerous import BadData, URLSafeSerializer
from pydantic import ValidationError
from sqlalchemy import select

from clearwell.account.deletion import DELETE_ACCOUNT, delete_account
from clearwell.account.summary import build_deletion_summary
from clearwell.api.errors import ApiError
from clearwell.auth.codes import consume_code, send_code
from clearwell.auth.models import User
from clearwell.auth.schemas import CodeRequest, VerifyRequest
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.keys import derive_key

CONFIRMATION_LIFETIME = timedelta(minutes=15)
CONTENT_SECURITY_POLICY = "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'"
MESSAGES_BY_ERROR_CODE = {
    "invalid_code": "That code isn’t right. Check the email and try again.",
    "code_expired": "That code no longer works. Get a new one.",
}

blueprint = Blueprint(
    "account_pages",
    __name__,
    url_prefix="/delete-account",
    template_folder="templates",
    static_folder="static",
)


@blueprint.after_request
def add_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@blueprint.get("")
def show_form() -> str:
    return _render_email_form()


@blueprint.post("")
def submit_email() -> ResponseReturnValue:
    try:
        email = CodeRequest.model_validate(request.form.to_dict()).email
        request_id = send_code(email, DELETE_ACCOUNT)
    except ValidationError:
        return _render_email_form("Enter an email address, like name@company.com."), 400
    except ApiError as error:
        return _render_email_form(_describe_error(error)), error.status
    db.session.commit()
    return render_template("account/code.html", email=email, request_id=request_id)


@blueprint.post("/code")
def submit_code() -> ResponseReturnValue:
    code = "".join(request.form.get("code", "").split())
    try:
        form = VerifyRequest.model_validate(request.form.to_dict() | {"code": code})
        consume_code(form.email, DELETE_ACCOUNT, form.request_id, form.code)
    except ValidationError:
        return _render_code_form("Enter the six digits from the email."), 400
    except ApiError as error:
        return _render_code_form(_describe_error(error)), error.status
    db.session.commit()
    user = db.session.scalar(select(User).filter_by(email=form.email))
    if user is None:
        return _render_email_form("No Clearwell account uses this address. There is nothing to delete."), 404
    expires_at = get_current_time() + CONFIRMATION_LIFETIME
    token = _create_serializer().dumps([str(user.id), expires_at.timestamp()])
    summary = build_deletion_summary(user)
    return render_template("account/summary.html", email=user.email, summary=summary, token=token)


@blueprint.post("/confirm")
def submit_confirmation() -> ResponseReturnValue:
    user_id = _read_confirmed_user_id(request.form.get("token", ""))
    if user_id is None:
        return _render_email_form("That page has expired, and nothing was deleted. Start again."), 400
    # The user is already gone if the page is reloaded.
    if user := db.session.get(User, user_id):
        delete_account(user)
        db.session.commit()
    return render_template("account/deleted.html")


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(derive_key("account-deletion"))


def _read_confirmed_user_id(token: str) -> UUID | None:
    try:
        user_id, expiry_timestamp = _create_serializer().loads(token)
    except BadData:
        return None
    return UUID(user_id) if expiry_timestamp > get_current_time().timestamp() else None


def _render_email_form(error: str | None = None) -> str:
    return render_template("account/email.html", email=request.form.get("email", ""), error=error)


def _render_code_form(error: str) -> str:
    email, request_id = request.form.get("email", ""), request.form.get("requestId", "")
    return render_template("account/code.html", email=email, request_id=request_id, error=error)


def _describe_error(error: ApiError) -> str:
    if error.retry_after_seconds is None:
        return MESSAGES_BY_ERROR_CODE[error.code]
    minute_count = math.ceil(error.retry_after_seconds / 60)
    return f"Too many attempts. Try again in {minute_count} {'minute' if minute_count == 1 else 'minutes'}."
