from flask import Blueprint

from clearwell.account.deletion import DELETE_ACCOUNT, delete_account
from clearwell.account.schemas import DeletionRequest, DeletionSummary, ProfileRequest, UnitsRequest
from clearwell.account.summary import build_deletion_summary
from clearwell.api.route import route
from clearwell.auth.codes import consume_code, send_code
from clearwell.auth.models import User
from clearwell.auth.schemas import CodeResponse, UserProfile
from clearwell.notifications import notify_account_changed

blueprint = Blueprint("account", __name__)


@route(blueprint, "PATCH", "/account")
def update_profile(user: User, body: ProfileRequest) -> UserProfile:
    """Sets the name that other members see."""
    user.display_name = body.display_name
    notify_account_changed(user.id)
    return UserProfile.model_validate(user)


@route(blueprint, "PATCH", "/account/units")
def update_default_units(user: User, body: UnitsRequest) -> UserProfile:
    """Sets the unit system of the Calculator and of new properties."""
    user.default_units = body.default_units
    notify_account_changed(user.id)
    return UserProfile.model_validate(user)


@route(blueprint, "GET", "/account/deletion")
def get_deletion_summary(user: User) -> DeletionSummary:
    """Returns what a deletion of the account would erase."""
    return build_deletion_summary(user)


@route(blueprint, "POST", "/account/deletion/code")
def request_deletion_code(user: User) -> CodeResponse:
    """Emails the code that confirms a deletion. 429."""
    return CodeResponse(request_id=send_code(user.email, DELETE_ACCOUNT))


@route(blueprint, "POST", "/account/deletion/confirm")
def confirm_deletion(user: User, body: DeletionRequest) -> None:
    """Deletes the account and ends its sessions. 400 `invalid_code` or `code_expired`; 429."""
    consume_code(user.email, DELETE_ACCOUNT, body.request_id, body.code)
    delete_account(user)
