"""Runs the API, the worker and the live gateway in one process, on the database at DATABASE_URL.

The database is created if it is absent, and migrated. Rate limits are off. Mail is not sent: each subject
is printed, and GET /dev/mailbox?email= lists the messages. POST /dev/pro {email, productId} grants Pro.
POST /dev/purge advances the clock past the retention period, and purges.
Test logins: owner@, editor@, viewer@, free@ and empty@example.com.
"""

import argparse
import logging
import signal
from contextlib import ExitStack, suppress

import psycopg
from sqlalchemy.exc import ProgrammingError
from werkzeug.serving import make_server

from clearwell.context import get_settings
from clearwell.live.gateway import Gateway
from clearwell.production import configure_logging
from clearwell.settings import DatabaseSettings, load_settings
from clearwell.worker import run_job, start_scheduler
from dev.server.app import create_development_app
from dev.server.database import create_database, drop_database, migrate_database
from dev.server.demo_data.accounts import load_demo_data
from dev.server.identity_provider import IdentityProvider
from dev.server.threads import serve_app_in_thread, serve_gateway_in_thread

DATABASE_ADVICE = "Start PostgreSQL and create your role as README.md describes, or set DATABASE_URL."


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="address to listen on (default: %(default)s)")
    parser.add_argument("--port", type=int, default=8000, help="port of the API (default: %(default)s)")
    parser.add_argument("--no-demo-data", action="store_true", help="leave an empty database empty")
    parser.add_argument("--drop-database-on-exit", action="store_true", help="for test runs")
    parser.add_argument("--log-requests", action="store_true", help="print a line for each request")
    return parser.parse_args()


def create_database_or_exit(database_url: str) -> None:
    try:
        create_database(database_url)
    except psycopg.Error as error:
        raise SystemExit(f"Cannot use PostgreSQL: {str(error).splitlines()[0]}. {DATABASE_ADVICE}") from None


def migrate_database_or_exit(database_url: str) -> None:
    try:
        migrate_database(database_url)
    except ProgrammingError as error:
        if isinstance(error.orig, psycopg.errors.InsufficientPrivilege):
            raise SystemExit("The database belongs to another role. Set DATABASE_URL to a new one.") from None
        raise


def run_server(arguments: argparse.Namespace, cleanup: ExitStack) -> None:
    database_url = load_settings(DatabaseSettings).database_url
    create_database_or_exit(database_url)
    if arguments.drop_database_on_exit:
        cleanup.callback(drop_database, database_url)
    migrate_database_or_exit(database_url)
    sso_issuer_url = cleanup.enter_context(serve_app_in_thread(IdentityProvider().app))
    app = create_development_app(database_url, sso_issuer_url)
    with app.app_context():
        get_settings().live_url = cleanup.enter_context(serve_gateway_in_thread(Gateway(app)))
    if not arguments.no_demo_data:
        run_job(app, load_demo_data)
    cleanup.callback(start_scheduler(app).shutdown)
    server = make_server(arguments.host, arguments.port, app, threaded=True)
    print(f"API listening on http://{arguments.host}:{server.port}", flush=True)
    server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    logging.getLogger("clearwell.api.request_log").disabled = not arguments.log_requests
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as cleanup:
        run_server(arguments, cleanup)


main()
