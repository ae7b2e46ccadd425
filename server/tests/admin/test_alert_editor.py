from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from porchlight.alerts.models import AlertStatus
from porchlight.feeds.build import build_alerts
from tests.admin.support import parse_page
from tests.factories import build_alert, store_alerts
from tests.support import get_alert_ids, get_alerts, hide_table, load_records, set_status

EDIT_PATH = "/alerts/parcel-texts/edit"
VALID_FORM = {
    "action": "publish",
    "title": "Water bill texts",
    "body": "They ask for a fee.\r\nDo not pay.",
    "scam_type": "phishing",
    "region_codes": ["GB", "IE"],
}


def submit_alert(editor, path=EDIT_PATH, **fields):
    return editor.submit_form(path, **(VALID_FORM | fields))


def test_new_alert_reaches_the_api_when_published(editor, api):
    form_path = parse_page(editor.get("/alerts/new")).select_one("#alert-form")["action"]

    submit_alert(editor, form_path)

    [alert] = get_alerts(api, "IE")
    assert alert["title"] == "Water bill texts"
    assert alert["body"] == "They ask for a fee.\nDo not pay."


def test_draft_can_be_saved_without_text(editor, engine):
    submit_alert(editor, action="save", body="")

    assert [record.status for record in load_records(engine)] == ["draft"]


def test_form_submitted_several_times_at_once_makes_one_alert(editor, engine):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(submit_alert, [editor] * 3))

    assert [response.status_code for response in responses] == [200] * 3
    assert len(load_records(engine)) == 1


def test_edit_of_a_published_alert_keeps_its_date(editor, engine, api):
    store_alerts(engine, build_alert())

    submit_alert(editor, action="save")

    [alert] = get_alerts(api)
    assert (alert["title"], alert["publishedAt"]) == ("Water bill texts", "2026-10-20T08:00:00Z")


def test_published_alert_cannot_lose_its_text(editor, engine):
    store_alerts(engine, build_alert())

    assert submit_alert(editor, action="save", body="").status_code == 422


def test_withdrawn_alert_leaves_the_api(editor, engine, api):
    store_alerts(engine, build_alert())

    editor.submit_form("/alerts/parcel-texts/withdraw")

    assert get_alerts(api) == []


def test_republished_alert_does_not_expire_at_the_next_build(editor, engine, api, settings):
    store_alerts(engine, build_alert(publishedAt="2020-01-01T00:00:00Z"))
    set_status(engine, "parcel-texts", AlertStatus.EXPIRED)

    submit_alert(editor)
    build_alerts(settings, datetime.now(UTC))

    assert get_alert_ids(api) == ["parcel-texts"]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("title", "  ", "Write a title."),
        pytest.param("title", "x" * 201, "Shorten this to 200 characters.", id="long title"),
        ("body", "", "Say what is happening"),
        ("scam_type", "", "Choose a type of scam."),
        ("region_codes", [], "Choose at least one region."),
        ("source_url", "office.example", "starts with https://"),
    ],
)
def test_error_is_shown_beside_its_field(editor, engine, field_name, value, expected_message):
    page = parse_page(submit_alert(editor, **{field_name: value}))

    assert expected_message in page.select_one(f"#{field_name}-description .field-error").text
    assert load_records(engine) == []


def test_invalid_form_keeps_what_was_typed(editor):
    page = parse_page(submit_alert(editor, title='Say "no" <now>', source_url="not a link"))

    assert page.select_one("#title")["value"] == 'Say "no" <now>'
    assert page.select_one("#body").text == VALID_FORM["body"]
    assert page.select_one("#scam_type [selected]")["value"] == "phishing"
    assert [checkbox["value"] for checkbox in page.select("[checked]")] == ["GB", "IE"]
    assert page.select_one("#source_url")["value"] == "not a link"


def test_database_failure_keeps_what_was_typed(editor, engine):
    store_alerts(engine, build_alert())

    with hide_table(engine, "region_updates"):
        page = parse_page(submit_alert(editor))

    assert "Not saved" in page.select_one("[role=alert]").text
    assert page.select_one("#title")["value"] == "Water bill texts"


def test_form_keeps_a_guide_that_is_not_published(editor, engine):
    store_alerts(engine, build_alert(guideId="romance"))

    assert parse_page(editor.get(EDIT_PATH)).select_one("#guide_id [selected]").text == "romance"


def test_preview_shows_markup_as_text(editor):
    page = parse_page(submit_alert(editor, "/alerts/preview", title="<b>Bold</b>"))

    assert page.h3.text == "<b>Bold</b>"


def test_unknown_alert_gets_the_not_found_page(editor):
    response = editor.get(EDIT_PATH)

    assert (response.status_code, parse_page(response).h1.text) == (404, "There is nothing here")
