"""Enumerations that the tables and the wire formats share."""

from typing import Literal

RecordType = Literal["property", "pool", "target", "reading", "addition", "closure", "incident"]
UnitSystem = Literal["us", "metric"]
PoolKind = Literal["pool", "spa"]
Surface = Literal["plaster", "vinyl", "fiberglass"]
Sanitizer = Literal["chlorine", "bromine"]
Bound = Literal["below", "above"]
ReadingSource = Literal["manual", "import"]
BaseUnit = Literal["oz", "flOz"]
IncidentKind = Literal["formedStool", "vomit", "diarrhea"]

ParameterId = Literal[
    "fc",
    "bromine",
    "ph",
    "cc",
    "tempF",
    "orp",
    "ta",
    "ch",
    "cya",
    "tds",
    "salt",
    "borate",
    "flowGpm",
    "filterPsi",
    "batherCount",
]
FieldId = Literal[ParameterId, "isDrainVisible", "isBackwashed"]

ProductId = Literal[
    "liquidChlorine",
    "calHypo",
    "dichlor",
    "trichlor",
    "sodiumThiosulfate",
    "sodiumSulfite",
    "sodiumBicarbonate",
    "sodaAsh",
    "sodiumSesquicarbonate",
    "muriaticAcid",
    "sodiumBisulfate",
    "calciumChloride100",
    "calciumChloride77",
    "cyanuricAcid",
    "salt",
]
