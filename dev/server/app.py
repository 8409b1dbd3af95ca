"""Builds the application with a stand-in for each external service."""

import os
import re
from datetime import datetime, timedelta

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from clearwell.app import create_app
from clearwell.rate_limits.limiter import RateLimit
from clearwell.services import Services
from clearwell.settings import APP_REDIRECT_URI, Settings
from dev.server.clock_routes import AdjustableClock
from dev.server.clock_routes import blueprint as clock_blueprint
from dev.server.identity_provider import CLIENT_ID, CLIENT_SECRET
from dev.server.mailbox import MailboxMailer
from dev.server.routes import blueprint as dev_blueprint
from dev.server.store_routes import SIGNER
from dev.server.store_routes import blueprint as store_blueprint

LOCAL_ORIGIN_PATTERN = re.compile(r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$")


class UnlimitedRateLimiter:
    def count_hit(self, limit: RateLimit, key: bytes, now: datetime) -> timedelta | None:
        return None


def create_development_app(database_url: str, sso_issuer_url: str) -> Flask:
    # A browser cannot open the app's scheme, so single sign-on returns to a page of the preview.
    preview_redirect_uris = [f"{url}/sso.html"] if (url := os.environ.get("PREVIEW_URL")) else []
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("a secret key that only development uses"),
        smtp_host="unused.invalid",
        mail_from="Clearwell <no-reply@example.com>",
        terms_url="https://example.com/terms",
        privacy_url="https://example.com/privacy",
        sso_issuer_url=sso_issuer_url,
        sso_client_id=CLIENT_ID,
        sso_client_secret=SecretStr(CLIENT_SECRET),
        sso_redirect_uris=[APP_REDIRECT_URI, *preview_redirect_uris],
    )
    services = Services(
        clock=AdjustableClock(),
        mailer=MailboxMailer(),
        rate_limiter=UnlimitedRateLimiter(),
        app_store=SIGNER.create_app_store(),
    )
    app = create_app(settings, services)
    app.register_blueprint(dev_blueprint)
    app.register_blueprint(clock_blueprint)
    app.register_blueprint(store_blueprint)
    CORS(app, origins=[LOCAL_ORIGIN_PATTERN], max_age=3600)
    return app
