"""The test logins and their properties."""

from uuid import UUID

from sqlalchemy import exists, select

from clearwell.auth.models import User
from clearwell.auth.users import get_or_create_user
from clearwell.context import get_current_time
from clearwell.database import db
from clearwell.properties.models import Membership, Role
from dev.server.demo_data.loader import load_generated_property
from dev.server.demo_data.profiles import PoolProfile, PropertyProfile
from dev.server.entitlements import grant_product

DAY_COUNT = 14 * 30
FIVE_SEAT_PRODUCT_ID = "app.clearwell.pro.seats5"

HARBOR_HOTEL = PropertyProfile(
    "Harbor Hotel",
    (
        PoolProfile(
            "Main Pool",
            "pool",
            20_000,
            has_schedule=True,
            has_recent_events=True,
            latest_values={
                "fc": 1,
                "ph": 7.9,
                "cc": 0.2,
                "tempF": 82,
                "ta": 100,
                "ch": 300,
                "cya": 30,
                "tds": 1000,
            },
            closure_limit_overrides={"fcMinWithCya": 1},
        ),
        PoolProfile(
            "Spa",
            "spa",
            650,
            "fiberglass",
            reading_times=("07:30", "15:00"),
            has_schedule=True,
            latest_values={"fc": 4, "ph": 7.5, "tempF": 102, "ta": 90, "ch": 220},
        ),
        PoolProfile("Wading Pool", "pool", 1800, reading_times=()),
    ),
)
OAK_RIDGE = PropertyProfile(
    "Oak Ridge HOA", (PoolProfile("Lap Pool", "pool", 45_000, has_schedule=True),), ("TS", "DW")
)
WESTSIDE = PropertyProfile(
    "Westside Fitness",
    (
        PoolProfile("Indoor Pool", "pool", 60_000, is_indoor=True, reading_times=("06:00", "14:00")),
        PoolProfile("Hot Tub", "spa", 900, "fiberglass", is_indoor=True, reading_times=("06:15", "14:15")),
    ),
    ("CB", "MP"),
)
HOME = PropertyProfile(
    "Home",
    (PoolProfile("Backyard Pool", "pool", 14_000, "vinyl", reading_times=("17:30",), days_between_tests=2),),
    ("HO",),
)


def load_demo_data() -> None:
    """Does nothing if the database already has a user."""
    if db.session.scalar(select(exists(User))):
        return
    owner = _create_pro_user("owner@example.com", "Facility manager")
    editor = _create_user("editor@example.com", "Pool staff")
    hotel_id = load_generated_property(HARBOR_HOTEL, owner, DAY_COUNT, editor=editor)
    _add_member(hotel_id, editor, "editor")
    _add_member(hotel_id, _create_user("viewer@example.com", "Inspector liaison"), "viewer")

    association_owner = _create_pro_user("association@example.com", "Association office")
    _add_member(load_generated_property(OAK_RIDGE, association_owner, DAY_COUNT - 1), owner, "editor")
    club_owner = _create_pro_user("club@example.com", "Club manager")
    _add_member(load_generated_property(WESTSIDE, club_owner, DAY_COUNT - 2), owner, "viewer")

    load_generated_property(HOME, _create_user("free@example.com", "Homeowner"), DAY_COUNT)
    _create_user("empty@example.com", "")


def _create_user(email: str, display_name: str) -> User:
    user = get_or_create_user(email)
    user.display_name = display_name
    return user


def _create_pro_user(email: str, display_name: str) -> User:
    user = _create_user(email, display_name)
    grant_product(user, FIVE_SEAT_PRODUCT_ID)
    return user


def _add_member(property_id: UUID, user: User, role: Role) -> None:
    db.session.add(
        Membership(
            property_id=property_id,
            user_id=user.id,
            invite_email=user.email,
            role=role,
            status="active",
            created_at=get_current_time(),
        )
    )
