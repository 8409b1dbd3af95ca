import pytest

from tests.support.client import list_outcomes
from tests.support.records import build_change, build_edit, build_reading, format_time


def list_history(record):
    return [(version["ph"], version["hasLostConflict"]) for version in record["history"]]


def test_edit_keeps_the_earlier_version_and_its_author(owner, editor_client, property_id, reading):
    edited = editor_client.save_changes(
        property_id, build_edit("reading", reading, ph=7.2, editorInitials="RK")
    )

    (version,) = edited["history"]
    assert (edited["ph"], edited["editorInitials"], edited["updatedByName"]) == (
        7.2,
        "RK",
        "editor@example.com",
    )
    assert (version["ph"], version["editorInitials"], version["updatedBy"]) == (7.5, None, str(owner.id))
    assert not version["hasLostConflict"]


def test_edit_cannot_rewrite_the_origin_of_a_reading(editor_client, property_id, reading, clock):
    clock.advance_time(hours=1)
    origin = {"createdAt": format_time(days=-9), "createdBy": None, "receivedAt": None, "source": "import"}

    edited = editor_client.save_changes(
        property_id, build_edit("reading", reading, **origin, history="erased")
    )

    assert [edited[key] for key in origin] == [reading[key] for key in origin]
    assert len(edited["history"]) == 1


def test_every_version_in_one_batch_reaches_the_history(owner_client, property_id, pool):
    creation = build_change("reading", build_reading(pool, ph=7.1))
    first_edit = build_edit("reading", creation["record"], ph=7.2, updatedAt=format_time(minutes=-2))
    second_edit = build_edit("reading", first_edit["record"], ph=7.3, updatedAt=format_time(minutes=-1))

    saved = owner_client.save_changes(property_id, creation, first_edit, second_edit)

    assert (saved["ph"], list_history(saved)) == (7.3, [(7.1, False), (7.2, False)])


@pytest.mark.parametrize(("step", "expected_status"), [(1, "applied"), (-1, "stale")])
def test_later_edit_wins_in_either_order_of_arrival(
    owner_client, property_id, reading, step, expected_status
):
    earlier = build_edit("reading", reading, ph=7.1, updatedAt=format_time(minutes=-10))
    later = build_edit("reading", reading, ph=7.9, updatedAt=format_time(minutes=-5))
    first, second = [earlier, later][::step]
    owner_client.save_changes(property_id, first)

    (result,) = owner_client.push_changes(property_id, second)

    assert result["status"] == expected_status
    assert (result["record"]["ph"], list_history(result["record"])) == (7.9, [(7.5, False), (7.1, True)])


def test_losing_version_reaches_devices_that_already_pulled_the_winner(owner_client, property_id, reading):
    owner_client.save_changes(property_id, build_edit("reading", reading, ph=7.9, updatedAt=format_time()))
    cursor = owner_client.pull_page(property_id)["nextSince"]

    owner_client.push_changes(property_id, build_edit("reading", reading, ph=7.1))

    (pulled,) = owner_client.pull_page(property_id, cursor)["records"]["readings"]
    assert (7.1, True) in list_history(pulled)


@pytest.mark.parametrize("names", [("A", "B"), ("B", "A")])
def test_tie_has_the_same_winner_in_either_order(owner_client, property_id, pool, names):
    results = owner_client.push_changes(property_id, *[build_edit("pool", pool, name=name) for name in names])

    assert results[-1]["record"]["name"] == "B"


def test_clock_an_hour_ahead_does_not_beat_a_later_edit(
    owner_client, editor_client, property_id, reading, clock
):
    capped = editor_client.save_changes(
        property_id, build_edit("reading", reading, ph=7.1, updatedAt=format_time(hours=1))
    )
    clock.advance_time(minutes=1)

    saved = owner_client.save_changes(
        property_id, build_edit("reading", reading, ph=7.9, updatedAt=format_time(minutes=1))
    )

    assert capped["updatedAt"] == format_time()
    assert saved["ph"] == 7.9


def test_successor_from_a_clock_an_hour_behind_applies(owner_client, editor_client, property_id, reading):
    current = owner_client.save_changes(
        property_id, build_edit("reading", reading, ph=7.1, updatedAt=format_time())
    )

    saved = editor_client.save_changes(
        property_id, build_edit("reading", current, ph=7.9, updatedAt=format_time(hours=-1))
    )

    assert (saved["ph"], saved["updatedAt"]) == (7.9, format_time(milliseconds=1))


def test_successor_of_a_capped_version_is_not_a_conflict(owner_client, property_id, pool):
    reading = build_reading(pool, updatedAt=format_time(hours=1))
    owner_client.save_changes(property_id, build_change("reading", reading))

    saved = owner_client.save_changes(
        property_id, build_edit("reading", reading, ph=7.1, updatedAt=format_time(hours=2))
    )

    assert (saved["ph"], list_history(saved)) == (7.1, [(7.5, False)])


def test_reading_dated_in_the_future_is_kept_with_its_time_of_receipt(owner_client, property_id, pool):
    saved = owner_client.save_changes(
        property_id, build_change("reading", build_reading(pool, takenAt=format_time(days=3)))
    )

    assert (saved["takenAt"], saved["receivedAt"]) == (format_time(days=3), format_time())


def test_same_import_from_two_devices_is_not_an_edit(owner_client, property_id, pool):
    reading = build_reading(pool, source="import")
    owner_client.save_changes(property_id, build_change("reading", reading))

    saved = owner_client.save_changes(
        property_id, build_change("reading", {**reading, "updatedAt": format_time()})
    )

    assert saved["history"] == []


def test_reading_with_a_full_history_refuses_edits_but_can_be_deleted(owner_client, property_id, reading):
    edits = [
        build_edit("reading", reading, fc=index, updatedAt=format_time(seconds=index - 200))
        for index in range(101)
    ]
    deletion = build_edit("reading", reading, updatedAt=format_time(), deletedAt=format_time())

    results = owner_client.push_changes(property_id, *edits, deletion)

    assert list_outcomes(results) == ["applied"] * 100 + ["history_full", "applied"]
