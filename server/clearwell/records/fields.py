"""Field types of the records. Quantities are in US base units."""

from typing import Annotated, Any, get_args

from pydantic import AfterValidator, BeforeValidator, Field, StrictFloat, StrictInt, WithJsonSchema

from clearwell.api.schema import StorableText
from clearwell.records.types import Bound, ParameterId

Concentration = Annotated[StrictFloat, Field(ge=0, le=100_000)]
Ph = Annotated[StrictFloat, Field(ge=0, le=14)]
Temperature = Annotated[StrictFloat, Field(ge=32, le=122)]
Potential = Annotated[StrictFloat, Field(ge=0, le=2000)]
Flow = Annotated[StrictFloat, Field(ge=0, le=100_000)]
# The limits of pressure and volume leave room for their rounded metric equivalents.
Pressure = Annotated[StrictFloat, Field(ge=0, le=200.1)]
Volume = Annotated[StrictFloat, Field(gt=0, le=5_000_001)]
Count = Annotated[StrictFloat, Field(ge=0, le=100_000)]

UtcOffsetMinutes = Annotated[StrictInt, Field(ge=-16 * 60, le=16 * 60)]
Note = Annotated[StorableText, Field(max_length=500)]
# One to four letters, each with its combining marks.
Initials = Annotated[str, Field(pattern=r"^(\p{L}\p{M}*){1,4}$", max_length=16)]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


def _check_unique(items: list[Any]) -> list[Any]:
    if len(set(items)) != len(items):
        raise ValueError("expected no duplicate items")
    return items


def _check_bound_count(bounds: object) -> object:
    """Pydantic's `max_length` applies only after it has built an error for every invalid entry."""
    if isinstance(bounds, dict) and len(bounds) > len(get_args(ParameterId)):
        raise ValueError("expected at most one bound for each parameter")
    return bounds


UniqueItems = AfterValidator(_check_unique)

Bounds = Annotated[
    dict[ParameterId, Bound],
    BeforeValidator(_check_bound_count),
    WithJsonSchema(
        {
            "type": "object",
            "properties": {
                key: {"type": "string", "enum": list(get_args(Bound))} for key in get_args(ParameterId)
            },
            "additionalProperties": False,
        }
    ),
]
