import re

import pytest

from tests.support.records import build_edit


def submit_form(client, page, **fields):
    """Submits the form on `page` with its hidden fields, as a browser does."""
    action = re.search(r'<form[^>]* action="([^"]+)"', page.text)[1]
    hidden_fields = dict(re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', page.text))
    return client.post(action, data=hidden_fields | fields)


@pytest.fixture
def submit_email(client):
    return lambda email: submit_form(client, client.get("/delete-account"), email=email)


@pytest.fixture
def open_summary(client, submit_email, mailer):
    def open_page(email="owner@example.com"):
        code_page = submit_email(email.upper())
        code = mailer.read_code(email)
        return submit_form(client, code_page, code=f" {code[:3]} {code[3:]} ")

    return open_page


def test_summary_comes_before_the_deletion(open_summary, owner_client, reading):
    page = open_summary()

    assert "Harbor Hotel" in page.text
    assert "1 reading\n" in page.text
    assert owner_client.get("/sync/status").status_code == 200


def test_confirmation_deletes_the_account(open_summary, client, owner_client):
    page = submit_form(client, open_summary())

    assert "Your account is deleted" in page.text
    assert owner_client.get("/sync/status").status_code == 401


def test_property_name_stays_text(open_summary, owner_client, property_record):
    owner_client.save_changes(
        property_record["id"], build_edit("property", property_record, name="<b>Spa</b>")
    )

    assert "&lt;b&gt;Spa&lt;/b&gt;" in open_summary().text


def test_expired_confirmation_deletes_nothing(open_summary, client, owner_client, clock):
    summary_page = open_summary()
    clock.advance_time(minutes=15)

    assert "nothing was deleted" in submit_form(client, summary_page).text
    assert owner_client.get("/sync/status").status_code == 200


def test_forged_confirmation_deletes_nothing(open_summary, client, owner_client):
    assert submit_form(client, open_summary(), token="forged.token").status_code == 400
    assert owner_client.get("/sync/status").status_code == 200


def test_unknown_address_is_revealed_only_after_its_code(open_summary):
    assert "No Clearwell account uses this address" in open_summary("nobody@example.com").text


def test_invalid_email_is_kept_beside_its_error(submit_email):
    page = submit_email("owner@")

    assert "Enter an email address" in page.text
    assert 'value="owner@"' in page.text


def test_code_can_be_typed_again_after_a_typo(submit_email, client, owner, mailer):
    error_page = submit_form(client, submit_email(owner.email), code="12")
    assert "Enter the six digits" in error_page.text

    assert "Delete this account?" in submit_form(client, error_page, code=mailer.read_code(owner.email)).text


def test_rate_limit_says_how_long_to_wait(submit_email):
    submit_email("owner@example.com")

    page = submit_email("owner@example.com")

    assert page.status_code == 429
    assert "Try again in 1 minute." in page.text
