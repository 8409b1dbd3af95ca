"""Entry point of the worker: `python -m clearwell.worker`. Any number of copies can run at once."""

import logging
import signal
from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask
from sqlalchemy.exc import OperationalError

from clearwell.auth.codes import delete_expired_codes
from clearwell.auth.sessions import delete_expired_sessions
from clearwell.billing.entitlements import expire_entitlements
from clearwell.billing.recheck import recheck_play_subscriptions
from clearwell.database import db
from clearwell.logbook.archive import queue_monthly_archives
from clearwell.mail.outbox import deliver_queued_mail
from clearwell.production import create_production_app
from clearwell.rate_limits.enforcement import delete_expired_rate_limits
from clearwell.sso.codes import delete_expired_sso_codes
from clearwell.sync.purge import purge_deleted_records

logger = logging.getLogger("clearwell.worker")

JOB_INTERVALS: dict[Callable[[], None], timedelta] = {
    deliver_queued_mail: timedelta(seconds=1),
    recheck_play_subscriptions: timedelta(minutes=1),
    expire_entitlements: timedelta(minutes=1),
    delete_expired_sso_codes: timedelta(minutes=10),
    delete_expired_codes: timedelta(minutes=10),
    delete_expired_rate_limits: timedelta(minutes=10),
    delete_expired_sessions: timedelta(hours=1),
    purge_deleted_records: timedelta(hours=1),
    queue_monthly_archives: timedelta(hours=1),
}


def run_job(app: Flask, job: Callable[[], None]) -> None:
    """Runs `job` in an application context, and commits after it returns."""
    with app.app_context():
        try:
            job()
            db.session.commit()
        except OperationalError as error:
            logger.warning("Job %s failed, retrying in its next run: %s", job.__name__, error.orig)


def start_scheduler(app: Flask) -> BackgroundScheduler:
    """Runs each job now and then at its interval, in background threads."""
    # A delivery that outlasts its interval is normal, and APScheduler warns about each skipped run.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    return scheduler


def run_worker() -> None:
    """Runs until SIGINT or SIGTERM, then lets the running jobs finish."""
    stop_signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
    scheduler = start_scheduler(create_production_app())
    signal.sigwait(stop_signals)
    scheduler.shutdown()


if __name__ == "__main__":
    run_worker()
