from collections.abc import Mapping
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.guides.models import GuideRecord
from porchlight.guides.schemas import SCHEMA_VERSION, Guide, GuideManifest
from porchlight.input_files import InputError


def load_manifest(session: Session) -> GuideManifest:
    documents = session.scalars(select(GuideRecord.document).order_by(GuideRecord.id))
    guides = [Guide.model_validate(document) for document in documents]
    return GuideManifest(schema_version=SCHEMA_VERSION, guides=guides)


def publish_guides(session: Session, guides: Mapping[Path, Guide]) -> list[str]:
    """Store the new and changed guides, and return their ids. Other guides stay published.

    Raises InputError, before any write, if a guide changed and its contentVersion did not rise.
    """
    published_guides = {
        record.id: Guide.model_validate(record.document)
        for record in session.scalars(select(GuideRecord).with_for_update())
    }
    changed_guides = {
        path: guide for path, guide in guides.items() if guide != published_guides.get(guide.id)
    }

    messages = []
    for path, guide in changed_guides.items():
        published_guide = published_guides.get(guide.id)
        if published_guide and guide.content_version <= published_guide.content_version:
            messages.append(
                f"{path}: contentVersion: the guide differs from published version "
                f"{published_guide.content_version}, and phones would ignore version "
                f"{guide.content_version}; raise it to {published_guide.content_version + 1}"
            )
    if messages:
        raise InputError(*messages)

    for guide in changed_guides.values():
        session.merge(GuideRecord(id=guide.id, document=guide.model_dump(mode="json")))
    return [guide.id for guide in changed_guides.values()]


def find_guide_titles_by_asset(session: Session) -> dict[str, str]:
    """Map each picture that a published guide uses to the title of one such guide."""
    return {
        chapter.image.asset_name: guide.title
        for guide in load_manifest(session).guides
        for chapter in guide.chapters
        if chapter.image
    }


def load_guide_titles(session: Session) -> dict[str, str]:
    return {guide.id: guide.title for guide in load_manifest(session).guides}
