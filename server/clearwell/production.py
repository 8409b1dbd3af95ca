"""Builds the application with real services, for the API, the worker and the live gateway."""

import logging

from flask import Flask

from clearwell.app import create_app
from clearwell.billing.stores import create_app_store, create_play_store
from clearwell.clock import SystemClock
from clearwell.mail.mailer import SmtpMailer
from clearwell.rate_limits.limiter import DatabaseRateLimiter
from clearwell.services import Services
from clearwell.settings import Settings, load_settings


def create_production_app() -> Flask:
    """Exits if a required environment variable is missing or invalid."""
    settings = load_settings(Settings)
    configure_logging()
    services = Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        rate_limiter=DatabaseRateLimiter(),
        app_store=create_app_store(settings),
        play_store=create_play_store(settings),
    )
    return create_app(settings, services)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("clearwell").setLevel(logging.INFO)
