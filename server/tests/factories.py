"""Valid records that tests change one field at a time."""

from datetime import UTC, datetime
from pathlib import Path

from porchlight.alerts.importer import import_alerts
from porchlight.alerts.schemas import ImportedAlert
from porchlight.database import begin_session
from porchlight.guides.schemas import Guide
from porchlight.guides.service import publish_guides

NOW = datetime(2026, 10, 25, 12, tzinfo=UTC)

PNG_BYTES = b"\x89PNG\r\n\x1a\n" + bytes(range(92))
MP4_BYTES = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(76)


def build_alert(**fields):
    return {
        "id": "parcel-texts",
        "publishedAt": "2026-10-20T08:00:00Z",
        "title": "Fake parcel texts",
        "body": "Texts ask for a small redelivery fee.",
        "scamType": "phishing",
        "regionCodes": ["GB"],
        "guideId": "phishing",
        **fields,
    }


def store_alerts(engine, *alerts, now=NOW):
    with begin_session(engine) as session:
        import_alerts(session, [ImportedAlert.model_validate(alert) for alert in alerts], now)


def build_sign(**fields):
    return {
        "id": "fee",
        "rangeStart": 7,
        "rangeEnd": 15,
        "title": "It rushes you",
        "explanation": "A deadline stops you from checking.",
        **fields,
    }


def build_practice_item(**fields):
    return {
        "id": "parcel",
        "kind": "sms",
        "context": "This text arrives at breakfast.",
        "content": "Parcel\nPay now. We missed you.",
        "conclusion": "Track parcels in the shop's own app.",
        "signs": [build_sign()],
        **fields,
    }


def build_quiz(**last_question_fields):
    questions = [
        {
            "id": f"question-{index}",
            "text": "What do you do?",
            "options": ["Pay", "Delete it"],
            "correctIndex": 1,
            "explanation": "The fee is a way to get your card details.",
        }
        for index in range(5)
    ]
    questions[-1].update(last_question_fields)
    return questions


def build_chapter(asset_name=None):
    image = {"assetName": asset_name, "altText": "A parcel text"} if asset_name else None
    return {"title": "How it works", "body": "A message **pretends**.", "image": image}


def build_guide(**fields):
    return {
        "id": "phishing",
        "contentVersion": 1,
        "scamType": "phishing",
        "title": "Phishing",
        "summary": "Messages that pretend.",
        "keywords": ["parcel"],
        "chapters": [build_chapter()],
        "practice": [build_practice_item()],
        "quiz": build_quiz(),
        **fields,
    }


def store_guide(engine, guide):
    with begin_session(engine) as session:
        publish_guides(session, {Path("guide.json"): Guide.model_validate(guide)})
