import pytest
from sqlalchemy import func, select

from clearwell.database import db
from clearwell.records.models import Pool, Reading
from dev.server.demo_data.accounts import HARBOR_HOTEL, load_demo_data
from dev.server.demo_data.generator import ChangeGenerator
from tests.fakes.clock import START_TIME
from tests.support.accounts import create_client, create_user


def generate_changes(seed):
    return list(ChangeGenerator(HARBOR_HOTEL, START_TIME, 30, seed).generate_changes())


def test_seed_determines_the_data():
    assert generate_changes("a") == generate_changes("a") != generate_changes("b")


def test_no_generated_change_is_in_the_future():
    assert max(change.record.updated_at for change in generate_changes("a")) <= START_TIME


def test_owner_login_has_each_role_and_five_seats(app):
    load_demo_data()

    status = create_client(create_user("owner@example.com")).get_status()

    assert [entry["role"] for entry in status["properties"]] == ["owner", "editor", "viewer"]
    assert status["entitlement"]["seatLimit"] == 5


def test_latest_reading_of_the_main_pool_is_out_of_target(app):
    load_demo_data()

    latest = db.session.scalar(
        select(Reading).join(Pool).filter_by(name="Main Pool").order_by(Reading.taken_at.desc()).limit(1)
    )

    assert (latest.fc, latest.ph, latest.lsi) == (1, 7.9, pytest.approx(0.40, abs=0.005))


def test_database_with_a_user_gets_no_demo_data(owner):
    load_demo_data()

    assert db.session.scalar(select(func.count()).select_from(Reading)) == 0
