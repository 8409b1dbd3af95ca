"""Accessors for the arguments of `create_app`. They need an application context."""

from datetime import datetime
from typing import cast

from flask import current_app

from clearwell.clock import normalize_instant
from clearwell.services import Services
from clearwell.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_current_time() -> datetime:
    return normalize_instant(get_services().clock.get_current_time())
