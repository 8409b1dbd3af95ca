"""A month that uses every parameter, product and kind of row, and a reader for the resulting PDF."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from itertools import cycle
from random import Random
from typing import get_args

from pypdf import PdfReader

from clearwell.api.schema import format_instant
from clearwell.records.types import IncidentKind, ProductId
from tests.support.records import (
    build_addition,
    build_change,
    build_closure,
    build_incident,
    build_pool,
    build_reading,
    build_target,
)

FEBRUARY = datetime(2027, 2, 1, tzinfo=UTC)
LIQUID_PRODUCT_IDS = ("liquidChlorine", "muriaticAcid")
NOTES = ["", "", "", "", "Brushed the tiles", "<b>Café</b> & 温水プール", "Long note. " * 45]
TARGETS = {
    "fc": (2, 4),
    "bromine": (3, 6),
    "ph": (7.2, 7.8),
    "cc": (0, 0.4),
    "tempF": (78.8, 82.4),
    "orp": (650, 800),
    "ta": (80, 120),
    "ch": (200, 400),
    "cya": (30, 50),
    "tds": (0, 2500),
    "salt": (2700, 3400),
    "borate": (0, 50),
    "flowGpm": (60, 90),
    "filterPsi": (8, 20),
    "batherCount": (0, 40),
}


def read_pdf_pages(content):
    return [page.extract_text() for page in PdfReader(BytesIO(content)).pages]


def format_february_time(**offset):
    return format_instant(FEBRUARY + timedelta(**offset))


def seed_varied_february(client, property_id, seed):
    """Seeds a pool with every column, one with few, and one with no readings."""
    random = Random(seed)
    changes = []
    for index, (name, parameters) in enumerate(
        [("Piscine d’été", TARGETS), ("温泉 <Spa>", ["fc", "ph", "cya"])]
    ):
        pool = build_pool(
            property_id, name=name, isIndoor=bool(index), createdAt=format_february_time(days=index - 9)
        )
        changes += [build_change("pool", pool), *_build_target_changes(pool)]
        changes += _build_reading_changes(pool, parameters, first_day=-2 if index else 2, random=random)
        changes += _build_event_changes(pool)
    unused_pool = build_pool(property_id, name="Wading pool", volumeGallons=21.55, surface="vinyl")
    results = client.push_changes(property_id, *changes, build_change("pool", unused_pool))
    assert "rejected" not in {result["status"] for result in results}


def _build_target_changes(pool):
    return [
        build_change("target", build_target(pool, parameter, min=minimum, ideal=minimum, max=maximum))
        for parameter, (minimum, maximum) in TARGETS.items()
    ]


def _build_reading_changes(pool, parameters, first_day, random):
    changes = []
    product_ids = cycle(get_args(ProductId))
    tested_days = [day for day in range(first_day, 30) if day not in (5, 10, 11, 12)]
    for index, (day, hour) in enumerate((day, hour) for day in tested_days for hour in (4, 17)):
        reading = _build_random_reading(pool, parameters, {"days": day, "hours": hour}, random)
        changes.append(build_change("reading", reading))
        product_id = next(product_ids)
        addition = build_addition(
            reading,
            productId=product_id,
            unit="flOz" if product_id in LIQUID_PRODUCT_IDS else "oz",
            amountBase=random.choice([0.096, 15.99, 26, 127.96, 2500.5, random.uniform(0.1, 400)]),
            strengthPercent=random.choice([None, 12.5, 20]) if product_id in LIQUID_PRODUCT_IDS else None,
            addedAt=format_february_time(days=day, hours=hour + random.choice([0, 1, 20])),
            utcOffsetMinutes=reading["utcOffsetMinutes"],
            initials=random.choice(["JM", "RK"]),
        )
        changes.append(build_change("addition", addition))
        if index % 9 == 4:
            changes += _build_history_changes(reading)
    return changes


def _build_random_reading(pool, parameters, offset, random):
    values = {"fc": random.choice([0, 2, 2.345, 4, 4.005]), "ph": random.choice([7, 7.25, 7.5, 7.8])}
    for parameter in [parameter for parameter in parameters if parameter not in values]:
        minimum, maximum = TARGETS[parameter]
        values[parameter] = random.choice(
            [None, minimum, maximum, round(random.uniform(0.7, 1.2) * maximum, 3)]
        )
    if parameters is TARGETS:
        values |= {check: random.choice([None, True, False]) for check in ("isDrainVisible", "isBackwashed")}
        values["lsi"] = random.choice([None, -0.305, -0.004, 0.304, 0.305, -0.9])
    bounded_parameter = random.choice(
        [parameter for parameter in parameters if values[parameter] is not None]
    )
    created_at = format_february_time(**offset, minutes=random.choice([0, 0, 60, 61]))
    return build_reading(
        pool,
        **values,
        bounds=random.choice([{}, {bounded_parameter: "below"}, {bounded_parameter: "above"}]),
        takenAt=format_february_time(**offset),
        createdAt=created_at,
        updatedAt=created_at,
        utcOffsetMinutes=-300,
        initials=random.choice(["JM", "ÉÑ", "山田"]),
        note=random.choice(NOTES),
        source=random.choice(["manual", "manual", "import"]),
    )


def _build_history_changes(reading):
    """An edit, a concurrent edit that loses, a deletion and a restoration."""
    edit = {
        **reading,
        "ph": 7.65,
        "note": "Corrected",
        "isDrainVisible": reading["isBackwashed"],
        "initials": "AB",
    }
    edit |= {"editorInitials": "RK", "utcOffsetMinutes": -240, "updatedAt": format_february_time(days=33)}
    loser = {**reading, "fc": 9, "editorInitials": "FO", "updatedAt": format_february_time(days=32)}
    deletion = {
        **edit,
        "updatedAt": format_february_time(days=34),
        "deletedAt": format_february_time(days=34),
    }
    restoration = {**edit, "updatedAt": format_february_time(days=35)}
    versions = [(edit, reading), (loser, reading), (deletion, edit), (restoration, deletion)]
    return [build_change("reading", version, base["updatedAt"]) for version, base in versions]


def _build_event_changes(pool):
    closure = build_closure(
        pool,
        closedAt=format_february_time(days=9, hours=20),
        reopenedAt=format_february_time(days=12, hours=8),
        reopenedUtcOffsetMinutes=-300,
        reopenedInitials="RK",
        reopenedNote="Retested",
    )
    incidents = [
        build_incident(
            pool,
            kind=kind,
            occurredAt=format_february_time(days=15 + index),
            holdMinutes=[25, 765, 1680][index],
            holdStartedAt=format_february_time(days=15 + index, hours=1) if index else None,
            resolvedAt=[format_february_time(days=16), format_february_time(days=18), None][index],
            note="Shallow end" if index else "",
        )
        for index, kind in enumerate(get_args(IncidentKind))
    ]
    return [build_change("closure", closure), *(build_change("incident", incident) for incident in incidents)]
