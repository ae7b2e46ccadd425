import json

import pytest

from porchlight.alerts.models import AlertStatus
from porchlight.alerts.service import BATCH_SIZE
from tests.factories import build_alert
from tests.support import get_alert_ids, get_alerts, hide_table, load_records, set_status


@pytest.fixture
def import_bytes(run_command, tmp_path):
    def run_import(content):
        path = tmp_path / "alerts.json"
        path.write_bytes(content)
        return run_command("alerts", "import", path)

    return run_import


@pytest.fixture
def import_document(import_bytes):
    return lambda document: import_bytes(json.dumps(document).encode())


def test_imported_alert_is_served(import_document, api):
    result = import_document([build_alert()])

    assert result.exit_code == 0
    assert get_alert_ids(api) == ["parcel-texts"]


def test_saved_api_response_can_be_imported(import_document, api):
    import_document({"updatedAt": None, "alerts": [build_alert()]})

    assert get_alert_ids(api) == ["parcel-texts"]


def test_existing_id_is_updated(import_document, api):
    import_document([build_alert()])

    result = import_document([build_alert(title="Corrected title")])

    assert "0 created, 1 updated" in result.output
    assert [alert["title"] for alert in get_alerts(api)] == ["Corrected title"]


def test_withdrawn_alert_stays_withdrawn(import_document, api, engine):
    import_document([build_alert()])
    set_status(engine, "parcel-texts", AlertStatus.WITHDRAWN)

    result = import_document([build_alert()])

    assert "1 left withdrawn" in result.output
    assert get_alerts(api) == []


def test_file_larger_than_one_batch_is_imported_whole(import_document, engine):
    import_document([build_alert(id=f"alert-{index}") for index in range(BATCH_SIZE + 1)])

    assert len(load_records(engine)) == BATCH_SIZE + 1


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("publishedAt", "2026-10-20T09:00:00.6+01:00", "2026-10-20T08:00:00Z"),
        ("regionCodes", [" gb ", "ALL", "GB"], ["GB", "all"]),
        ("scamType", " Phishing", "phishing"),
        ("title", "  Parcel \N{PACKAGE} पार्सल ", "Parcel \N{PACKAGE} पार्सल"),
        ("title", "Parcel\N{NO-BREAK SPACE}\ntexts\0", "Parcel texts"),
        ("body", "Stop. \r\n\r\nRing back.", "Stop.\n\nRing back."),
        ("body", "क्\N{ZERO WIDTH JOINER}ष", "क्\N{ZERO WIDTH JOINER}ष"),
        ("guideId", "", None),
    ],
)
def test_value_is_normalized(import_document, api, field_name, value, expected_value):
    import_document([build_alert(**{field_name: value})])

    assert get_alerts(api)[0][field_name] == expected_value


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_saved_on_windows_is_read(import_bytes, api, encoding):
    import_bytes(json.dumps([build_alert(title="A £1 fee")], ensure_ascii=False).encode(encoding))

    assert get_alerts(api)[0]["title"] == "A £1 fee"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "has/slash"),
        ("id", "first"),
        ("publishedAt", "2026-10-20T08:00:00"),
        ("publishedAt", "01/02/2026"),
        ("publishedAt", "0001-01-01T00:00:00+05:00"),
        ("title", " "),
        ("title", "x" * 201),
        ("title", "\ud800"),
        ("body", ""),
        ("scamType", "fishing"),
        ("regionCodes", []),
        ("regionCodes", ["UK"]),
        ("sourceUrl", "javascript:void(0)"),
        ("guideID", "phishing"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_bad_record_is_named_and_nothing_is_written(import_document, engine, field_name, value):
    result = import_document([build_alert(id="first"), build_alert(**{field_name: value})])

    assert result.exit_code == 1
    assert f"alerts.json: alerts[1].{field_name}" in result.output
    assert load_records(engine) == []


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "invalid JSON"),
        (b'[\n{"id": }]', "line 2 column 8"),
        (b"[" * 100_000, "invalid JSON"),
        ('["£"]'.encode("cp1252"), "save it as UTF-8"),
        (b"42", "valid list"),
    ],
    ids=["empty", "syntax", "nesting", "encoding", "scalar"],
)
def test_unreadable_file_is_explained(import_bytes, content, expected_message):
    assert expected_message in import_bytes(content).output


def test_missing_file_is_explained(run_command, tmp_path):
    assert "No such file" in run_command("alerts", "import", tmp_path / "missing.json").output


def test_long_error_list_is_cut_short(import_document):
    result = import_document([build_alert(title="")] * 25)

    assert "and 5 more errors" in result.output


def test_database_error_in_the_last_statement_rolls_back_the_import(import_document, engine):
    with hide_table(engine, "region_updates"):
        result = import_document([build_alert()])

    assert result.exit_code == 1
    assert load_records(engine) == []
