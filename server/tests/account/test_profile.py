import pytest


def test_display_name_is_saved_on_one_line(owner_client):
    response = owner_client.patch("/account", json={"displayName": " Facility\n manager "})

    assert response.json["displayName"] == "Facility manager"
    assert owner_client.get_status()["user"] == response.json


@pytest.mark.parametrize("display_name", ["", "  ", "x" * 81, "a\x00b", None])
def test_invalid_display_name_is_refused(owner_client, display_name):
    assert owner_client.patch("/account", json={"displayName": display_name}).status_code == 400


def test_default_units_are_reported_in_the_status(owner_client):
    owner_client.patch("/account/units", json={"defaultUnits": "metric"})

    assert owner_client.get_status()["user"]["defaultUnits"] == "metric"


def test_unknown_unit_system_is_refused(owner_client):
    assert owner_client.patch("/account/units", json={"defaultUnits": "imperial"}).status_code == 400
