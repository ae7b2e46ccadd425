from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.guides.models import GuideRecord
from porchlight.guides.schemas import SCHEMA_VERSION, Guide, GuideManifest


def load_manifest(session: Session) -> GuideManifest:
    documents = session.scalars(select(GuideRecord.document).order_by(GuideRecord.id))
    guides = [Guide.model_validate(document) for document in documents]
    return GuideManifest(schema_version=SCHEMA_VERSION, guides=guides)
