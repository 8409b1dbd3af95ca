from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Barrier

import pytest

from clearwell.database import db
from clearwell.logbook import archive, builder
from clearwell.logbook.archive import queue_monthly_archives
from clearwell.worker import JOB_INTERVALS, run_job
from tests.support.logbooks import read_pdf_pages
from tests.support.records import build_change, build_deletion, build_edit, build_property

END_OF_MARCH_IN_LAST_ZONE = datetime(2027, 4, 1, 12, tzinfo=UTC)


@pytest.fixture
def property_record(owner_client):
    record = build_property(isArchiveEnabled=True)
    return owner_client.save_changes(record["id"], build_change("property", record))


@pytest.fixture
def run_archive_job(app, clock, mailer):
    """Runs the job at `now`, and returns every mail that the owner has received."""

    def run_at(now=END_OF_MARCH_IN_LAST_ZONE):
        db.session.commit()
        clock.now = now
        run_job(app, queue_monthly_archives)
        return mailer.read_messages("owner@example.com")

    return run_at


def test_worker_schedules_the_job():
    assert queue_monthly_archives in JOB_INTERVALS


def test_mails_the_pdf_of_last_month_to_the_owner(reading, run_archive_job):
    (message,) = run_archive_job()

    (attachment,) = message.iter_attachments()
    assert message["Subject"] == "Harbor Hotel: logbook for March 2027"
    assert attachment.get_filename() == "Harbor Hotel 2027-03.pdf"
    assert "Mar 13–31 · Tested 1 of 19 days" in read_pdf_pages(attachment.get_content())[0]


def test_waits_until_the_month_has_ended_in_every_zone(reading, run_archive_job):
    assert run_archive_job(END_OF_MARCH_IN_LAST_ZONE - timedelta(seconds=1)) == []


def test_mails_each_month_once(reading, run_archive_job):
    run_archive_job()
    run_archive_job(END_OF_MARCH_IN_LAST_ZONE + timedelta(days=20))

    messages = run_archive_job(END_OF_MARCH_IN_LAST_ZONE + timedelta(days=30))

    assert [message["Subject"].partition(" for ")[2] for message in messages] == ["March 2027", "April 2027"]


def test_mails_once_when_several_workers_run_together(app, reading, clock, mailer):
    clock.now = END_OF_MARCH_IN_LAST_ZONE
    barrier = Barrier(4)

    def run_worker(_):
        barrier.wait()
        run_job(app, queue_monthly_archives)

    with ThreadPoolExecutor(barrier.parties) as executor:
        list(executor.map(run_worker, range(barrier.parties)))

    assert len(mailer.read_messages("owner@example.com")) == 1


def test_skips_a_property_whose_archive_is_off(owner_client, property_record, run_archive_job):
    owner_client.save_changes(
        property_record["id"], build_edit("property", property_record, isArchiveEnabled=False)
    )

    assert run_archive_job() == []


def test_skips_a_deleted_property(owner_client, property_record, run_archive_job):
    owner_client.save_changes(property_record["id"], build_deletion("property", property_record))

    assert run_archive_job() == []


def test_skips_an_owner_whose_pro_has_expired(owner, reading, run_archive_job):
    owner.pro_until = END_OF_MARCH_IN_LAST_ZONE

    assert run_archive_job() == []


def test_mails_a_notice_for_a_month_above_the_reading_limit(reading, run_archive_job, monkeypatch):
    monkeypatch.setattr(builder, "MAX_RECORD_COUNT", 0)

    (message,) = run_archive_job()

    assert "too many readings to attach" in message.get_content()


def test_retries_a_failed_property_without_delaying_the_others(
    owner_client, property_record, run_archive_job, monkeypatch
):
    other_record = build_property(name="Lake Club", isArchiveEnabled=True)
    owner_client.save_changes(other_record["id"], build_change("property", other_record))
    render_pdf = archive.render_pdf

    def fail_for_the_hotel(logbook):
        if logbook.property_name == "Harbor Hotel":
            raise OSError("The font file is unreadable")
        return render_pdf(logbook)

    with monkeypatch.context() as patch:
        patch.setattr(archive, "render_pdf", fail_for_the_hotel)
        run_archive_job()
    messages = run_archive_job()

    assert [message["Subject"].partition(":")[0] for message in messages] == ["Lake Club", "Harbor Hotel"]
