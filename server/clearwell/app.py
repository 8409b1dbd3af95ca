from flask import Flask
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from clearwell.account.pages import blueprint as account_pages_blueprint
from clearwell.account.routes import blueprint as account_blueprint
from clearwell.api.errors import register_error_handlers
from clearwell.api.request_log import register_request_log
from clearwell.api.responses import add_default_headers, compress_json
from clearwell.api.route import DEFAULT_MAX_BODY_BYTES
from clearwell.auth.routes import blueprint as auth_blueprint
from clearwell.billing.routes import blueprint as billing_blueprint
from clearwell.database import ENGINE_OPTIONS, build_engine_url, db
from clearwell.keys import derive_key
from clearwell.logbook.routes import blueprint as logbook_blueprint
from clearwell.members.routes import blueprint as members_blueprint
from clearwell.services import Services
from clearwell.settings import Settings
from clearwell.sso.provider import register_provider
from clearwell.sso.routes import blueprint as sso_blueprint
from clearwell.sync.epoch import rotate_epoch_command
from clearwell.sync.routes import blueprint as sync_blueprint
from clearwell.system.routes import blueprint as system_blueprint


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("clearwell", static_folder=None)
    app.extensions.update(settings=settings, services=services)
    with app.app_context():
        app.config.update(
            SECRET_KEY=derive_key("session-cookie"),
            JWT_SECRET_KEY=derive_key("access-token").hex(),
            MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES,
            SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
            SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
        )
    db.init_app(app)
    JWTManager(app)
    register_provider(app, settings)
    _trust_proxies(app, settings.proxy_count)
    register_request_log(app)
    app.after_request(add_default_headers)
    app.after_request(compress_json)
    register_error_handlers(app)
    register_blueprints(app)
    app.cli.add_command(rotate_epoch_command)
    return app


def register_blueprints(app: Flask) -> None:
    app.register_blueprint(system_blueprint)
    app.register_blueprint(auth_blueprint)
    app.register_blueprint(sso_blueprint)
    app.register_blueprint(account_blueprint)
    app.register_blueprint(account_pages_blueprint)
    app.register_blueprint(sync_blueprint)
    app.register_blueprint(members_blueprint)
    app.register_blueprint(billing_blueprint)
    app.register_blueprint(logbook_blueprint)


def _trust_proxies(app: Flask, proxy_count: int) -> None:
    middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's documented way to add middleware
