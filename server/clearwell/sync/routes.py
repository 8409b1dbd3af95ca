from flask import Blueprint, Response

from clearwell.api.route import route
from clearwell.auth.models import User
from clearwell.sync.pull import build_pull_page
from clearwell.sync.push import apply_push
from clearwell.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse, SyncStatus
from clearwell.sync.status import build_sync_status

MAX_PUSH_BYTES = 4 * 1024 * 1024

blueprint = Blueprint("sync", __name__, url_prefix="/sync")


@route(blueprint, "GET", "/status")
def get_sync_status(user: User) -> SyncStatus:
    """Returns everything that a device needs to decide what to pull."""
    return build_sync_status(user)


@route(blueprint, "GET", "/pull", response_schema=PullResponse)
def pull_records(user: User, query: PullQuery) -> Response:
    """Returns one page of the records changed after `since`. 403; 404; 410 `cursor_expired`."""
    return Response(build_pull_page(user, query), mimetype="application/json")


@route(blueprint, "POST", "/push", max_body_bytes=MAX_PUSH_BYTES)
def push_changes(user: User, body: PushRequest) -> PushResponse:
    """Applies changes in order, with one result for each. 403 for a viewer or a non-member."""
    return apply_push(user, body)
