from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from clearwell.api.route import route
from clearwell.api.schema import Schema
from clearwell.context import get_settings
from clearwell.database import db

blueprint = Blueprint("system", __name__)


class Health(Schema):
    status: Literal["ok"]


class ServerConfig(Schema):
    is_single_sign_on_enabled: bool
    live_url: str | None
    terms_url: str
    privacy_url: str


@route(blueprint, "GET", "/health", is_anonymous=True)
def get_health() -> Health:
    """503 `unavailable` if the database does not answer."""
    db.session.execute(select(1))
    return Health(status="ok")


@route(blueprint, "GET", "/config", is_anonymous=True)
def get_server_config() -> ServerConfig:
    """Returns the settings that the app needs before sign-in."""
    return ServerConfig.model_validate(get_settings())
