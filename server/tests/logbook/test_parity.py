"""The phone and the server each format the month in their own language. This test keeps them equal."""

import json
import re
import subprocess
from datetime import date, timedelta
from html import unescape
from pathlib import Path
from uuid import UUID

import pytest

from clearwell.database import db
from clearwell.logbook.builder import build_logbook, get_file_name
from clearwell.logbook.pdf.document import render_pdf
from clearwell.properties.models import Property
from tests.support.logbooks import read_pdf_pages, seed_varied_february
from tests.support.records import build_change, build_property

PROJECT_DIRECTORY = Path(__file__).parents[3]


def render_on_phone(pull_page, today, uses_24_hour_clock):
    assert not pull_page["hasMore"]
    request = {
        "records": pull_page["records"],
        "month": "2027-02",
        "today": today,
        "uses24HourClock": uses_24_hour_clock,
    }
    output = subprocess.check_output(
        ["node", "--import", "tsx", "tests/contract/printLogbookHtml.ts"],
        input=json.dumps(request).encode(),
        cwd=PROJECT_DIRECTORY,
    )
    return json.loads(output)


def read_cells(html):
    """Returns the text of each cell and remark. A flagged value is in brackets."""
    html = re.sub(r"<mark>(.*?)</mark>", r"[\1]", html)
    html = re.sub(r'<td class="remarks"[^>]*>|<td colspan="2"></td>', "", html)
    return [unescape(text) for text in re.findall(r"<(?:td|th|p)\b[^>]*>([^<]*)", html)]


def read_phone_rows(html):
    """Returns the cells of each row after its day, whose repetition depends on the page breaks."""
    return [read_cells(row)[1:] for row in re.findall(r"<tbody.*?</tbody>", html, re.DOTALL)]


def list_server_cells(row):
    remarks = [remark.text for remark in row.remarks]
    if row.cells:
        return [
            row.time,
            *(f"[{cell.text}]" if cell.flag else cell.text for cell in row.cells),
            row.initials,
            *remarks,
        ]
    return [row.time, f"{remarks[0]} ({row.initials})" if row.initials else remarks[0], *remarks[1:]]


def remove_layout(text):
    return re.sub(r"[\s\[\]]", "", text)


def list_phone_texts(html):
    """Returns every heading, target, day and cell, without the text that depends on the layout."""
    body = re.sub(r' · Page \d+ of \d+|<th class="remarks">.*?</th>', "", html.partition("<body>")[2])
    header_rows = [row for head in re.findall(r"<thead>.*?</thead>", body) for row in head.split("</tr>")]
    header_texts = ["".join(read_cells(row)) for row in header_rows]
    return header_texts + [unescape(text) for text in re.findall(r">([^<]+)<", body)]


@pytest.fixture(params=["us", "metric"])
def property_record(request, owner_client):
    record = build_property(name="Hôtel: A/B 東京", units=request.param)
    owner_client.save_changes(record["id"], build_change("property", record))
    seed_varied_february(owner_client, record["id"], seed=request.param)
    return record


@pytest.fixture
def phone_output(owner_client, property_record, clock):
    today = (clock.now - timedelta(hours=5)).date().isoformat()
    page = owner_client.pull_page(property_record["id"])
    return render_on_phone(page, today, uses_24_hour_clock=property_record["units"] == "metric")


@pytest.fixture
def logbook(property_id):
    return build_logbook(db.session.get(Property, UUID(property_id)), date(2027, 2, 1))


def test_phone_and_server_render_the_same_cells(phone_output, logbook):
    phone_rows = read_phone_rows(phone_output["html"])
    server_days = [day for pool in logbook.pools for day in pool.days]

    assert len(phone_rows) > 100
    assert phone_rows == [list_server_cells(row) for day in server_days for row in day.rows]


def test_phone_and_server_use_the_same_file_name(phone_output, logbook):
    assert phone_output["fileName"] == get_file_name(logbook)


def test_server_pdf_contains_every_text_that_the_phone_prints(phone_output, logbook):
    pdf_text = remove_layout("".join(read_pdf_pages(render_pdf(logbook))))

    phone_texts = list_phone_texts(phone_output["html"])

    assert [text for text in phone_texts if remove_layout(text) not in pdf_text] == []
