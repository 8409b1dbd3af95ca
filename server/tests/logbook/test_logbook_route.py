from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from clearwell.logbook import builder
from tests.support.logbooks import format_february_time, read_pdf_pages
from tests.support.records import (
    build_addition,
    build_change,
    build_closure,
    build_deletion,
    build_edit,
    build_incident,
    build_pool,
    build_reading,
    format_time,
)


def request_logbook(client, property_id, month="2027-03"):
    return client.get(f"/properties/{property_id}/logbooks/{month}")


def read_logbook(client, property_id, month="2027-03"):
    response = request_logbook(client, property_id, month)
    assert response.status_code == 200, response.text
    return "\n".join(read_pdf_pages(response.data))


def save_readings(client, pool, *overrides_list):
    changes = [build_change("reading", build_reading(pool, **overrides)) for overrides in overrides_list]
    client.save_changes(pool["propertyId"], *changes)


def test_returns_the_pdf_to_a_viewer(viewer_client, property_id, reading):
    response = request_logbook(viewer_client, property_id)

    assert response.mimetype == "application/pdf"
    assert 'filename="Harbor Hotel 2027-03.pdf"' in response.headers["Content-Disposition"]
    assert "Main Pool" in read_pdf_pages(response.data)[0]


def test_returns_403_for_a_non_member(non_member_client, property_id):
    assert request_logbook(non_member_client, property_id).json["code"] == "forbidden"


def test_returns_403_when_neither_the_caller_nor_the_owner_has_pro(viewer_client, owner, property_id):
    owner.pro_until = None

    response = request_logbook(viewer_client, property_id)

    assert (response.status_code, response.json["code"]) == (403, "pro_required")


def test_accepts_the_pro_of_the_caller(editor_client, editor, owner, property_id, clock):
    owner.pro_until = None
    editor.pro_until = clock.now + timedelta(days=1)

    assert request_logbook(editor_client, property_id).status_code == 200


@pytest.mark.parametrize("month", ["2027-13", "2027-3", "0000-01", "9999-12", "March", "2027-03%0A"])
def test_returns_400_for_an_invalid_month(owner_client, property_id, month):
    assert request_logbook(owner_client, property_id, month).status_code == 400


def test_returns_422_above_the_reading_limit(owner_client, pool, property_id, monkeypatch):
    monkeypatch.setattr(builder, "MAX_RECORD_COUNT", 1)
    save_readings(owner_client, pool, {}, {})

    assert request_logbook(owner_client, property_id).json["code"] == "logbook_too_large"


@pytest.mark.parametrize("record_type", ["addition", "closure", "incident"])
def test_other_records_count_toward_the_limit(owner_client, pool, reading, monkeypatch, record_type):
    monkeypatch.setattr(builder, "MAX_RECORD_COUNT", 1)
    records = {
        "addition": build_addition(reading),
        "closure": build_closure(pool, closedAt=format_time(days=-60)),
        "incident": build_incident(pool),
    }
    owner_client.save_changes(pool["propertyId"], build_change(record_type, records[record_type]))

    assert request_logbook(owner_client, pool["propertyId"]).json["code"] == "logbook_too_large"


def test_returns_422_above_the_pool_limit(owner_client, property_id):
    owner_client.save_changes(
        property_id, *[build_change("pool", build_pool(property_id)) for _ in range(201)]
    )

    assert request_logbook(owner_client, property_id).json["code"] == "logbook_too_large"


@pytest.mark.parametrize("value", [-1e308, 5e-324, 1e308])
@pytest.mark.parametrize("units", ["us", "metric"])
def test_prints_any_number_that_a_push_accepts(owner_client, property_record, pool, reading, value, units):
    records = {
        "reading": build_reading(pool),
        "addition": build_addition(reading),
        "incident": build_incident(pool),
    }
    changes = [
        build_change(record_type, {**record, name: value, "id": str(uuid4())})
        for record_type, record in records.items()
        for name in record
    ]
    owner_client.push_changes(
        pool["propertyId"], build_edit("property", property_record, units=units), *changes
    )

    assert request_logbook(owner_client, pool["propertyId"]).status_code == 200


def test_says_that_a_month_is_empty(owner_client, property_id, pool):
    assert "No readings recorded" in read_logbook(owner_client, property_id)


def test_says_that_a_property_without_pools_is_empty(owner_client, property_id):
    assert "No readings recorded" in read_logbook(owner_client, property_id)


def test_assigns_a_reading_to_the_month_at_the_pool(owner_client, property_id, pool):
    save_readings(owner_client, pool, {"takenAt": "2027-03-01T07:30:00.000Z", "utcOffsetMinutes": -480})

    assert "11:30 PM" in read_logbook(owner_client, property_id, "2027-02")
    assert "No readings recorded" in read_logbook(owner_client, property_id, "2027-03")


def test_omits_a_deleted_reading(owner_client, property_id, reading):
    owner_client.save_changes(property_id, build_deletion("reading", reading))

    assert "No readings recorded" in read_logbook(owner_client, property_id)


@pytest.mark.parametrize(
    "note", ['<img src="x"/><b>&amp;</b> (a) \\', "Łukasz café Nguyễn Привет", "温水プールを清掃"]
)
def test_prints_a_note_as_it_was_typed(owner_client, property_id, pool, note):
    save_readings(owner_client, pool, {"note": note})

    assert note in read_logbook(owner_client, property_id)


def test_embeds_the_font_of_japanese_text(owner_client, property_id, pool):
    save_readings(owner_client, pool, {"note": "温水プール"})

    page = PdfReader(BytesIO(request_logbook(owner_client, property_id).data)).pages[0]
    fonts = page["/Resources"]["/Font"]

    (font,) = [font.get_object() for font in fonts.values() if "MPLUS" in font.get_object()["/BaseFont"]]
    assert "/FontFile2" in font["/FontDescriptor"]


@pytest.fixture
def long_month_pages(owner_client, property_id, pool):
    save_readings(
        owner_client, pool, *({"takenAt": format_february_time(hours=8 * index)} for index in range(84))
    )
    return read_pdf_pages(request_logbook(owner_client, property_id, "2027-02").data)


def test_repeats_the_header_on_every_page(long_month_pages):
    assert len(long_month_pages) > 2
    assert all("Free Cl" in page and "Main Pool" in page for page in long_month_pages)


def test_only_the_last_page_has_the_signature_line(long_month_pages):
    *earlier_pages, last_page = long_month_pages

    assert "Operator signature" in last_page
    assert "Operator signature" not in "".join(earlier_pages)


def test_continues_a_history_that_is_taller_than_a_page(owner_client, property_id, reading):
    for index in range(12):
        edit = build_edit(
            "reading", reading, note=f"V{index}. " + "水" * 490, updatedAt=format_time(minutes=index - 60)
        )
        reading = owner_client.save_changes(property_id, edit)

    pages = read_pdf_pages(request_logbook(owner_client, property_id).data)

    assert len(pages) > 2
    assert "".join(pages).count("水") == 12 * 490
