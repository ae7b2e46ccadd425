import json

import pytest

from tests.factories import (
    PNG_BYTES,
    build_chapter,
    build_guide,
    build_practice_item,
    build_quiz,
    build_sign,
)

EMOJI_CONTENT = "\N{PACKAGE}\N{PACKAGE} Pay now."


@pytest.fixture
def publish_documents(run_command, tmp_path_factory):
    def run_publish(*guides):
        directory = tmp_path_factory.mktemp("guides")
        for guide in guides:
            (directory / f"{guide['id']}.json").write_text(json.dumps(guide))
        return run_command("guides", "publish", directory)

    return run_publish


def get_guides(api):
    return api.get("/guides/manifest").json()["guides"]


def build_guide_with_signs(*signs, **item_fields):
    return build_guide(practice=[build_practice_item(signs=list(signs), **item_fields)])


def test_manifest_holds_the_published_guide_unchanged(publish_documents, api):
    publish_documents(build_guide())

    assert api.get("/guides/manifest").json() == {"schemaVersion": 1, "guides": [build_guide()]}


def test_higher_version_replaces_the_guide(publish_documents, api):
    publish_documents(build_guide())

    publish_documents(build_guide(title="New title", contentVersion=2))

    assert [guide["title"] for guide in get_guides(api)] == ["New title"]


def test_unchanged_guide_can_be_published_again(publish_documents):
    publish_documents(build_guide())

    assert publish_documents(build_guide()).output == "Guides: 0 published, 1 unchanged.\n"


@pytest.mark.parametrize("content_version", [1, 2])
def test_change_without_a_higher_version_is_refused(publish_documents, content_version):
    publish_documents(build_guide(contentVersion=2))

    result = publish_documents(build_guide(title="New title", contentVersion=content_version))

    assert result.exit_code == 1
    assert "phishing.json: contentVersion" in result.output
    assert "raise it to 3" in result.output


def test_guide_missing_from_the_directory_stays_published(publish_documents, api):
    publish_documents(build_guide())

    publish_documents(build_guide(id="romance"))

    assert [guide["id"] for guide in get_guides(api)] == ["phishing", "romance"]


@pytest.mark.parametrize(
    ("expected_field", "guide"),
    [
        ("title", build_guide(title="")),
        ("contentVersion", build_guide(contentVersion="2")),
        ("sumary", build_guide(sumary="Misspelt key")),
        ("chapters[0].image.assetName", build_guide(chapters=[build_chapter("missing.png")])),
        ("quiz", build_guide(quiz=build_quiz()[:4])),
        ("quiz[4].correctIndex", build_guide(quiz=build_quiz(correctIndex=2))),
        ("quiz[4].id", build_guide(quiz=build_quiz(id="question-0"))),
        ("practice[1].id", build_guide(practice=[build_practice_item()] * 2)),
        ("practice[0].signs[0].rangeEnd", build_guide_with_signs(build_sign(rangeEnd=99))),
        ("practice[0].signs[0].rangeEnd", build_guide_with_signs(build_sign(rangeEnd=13))),
        ("practice[0].signs[0].rangeStart", build_guide_with_signs(build_sign(rangeStart=15))),
        ("practice[0].signs[0].rangeStart", build_guide_with_signs(build_sign(rangeStart=8))),
        (
            "practice[0].signs[1].rangeStart",
            build_guide_with_signs(build_sign(), build_sign(id="overlap", rangeStart=11)),
        ),
    ],
)
def test_bad_field_is_named_and_nothing_is_published(publish_documents, api, expected_field, guide):
    result = publish_documents(build_guide(id="jobs"), guide)

    assert f"phishing.json: {expected_field}: " in result.output
    assert get_guides(api) == []


def test_range_counts_utf16_units(publish_documents):
    guide = build_guide_with_signs(build_sign(rangeStart=5, rangeEnd=13), content=EMOJI_CONTENT)

    assert publish_documents(guide).exit_code == 0


def test_range_cannot_split_a_surrogate_pair(publish_documents):
    guide = build_guide_with_signs(build_sign(rangeStart=1, rangeEnd=13), content=EMOJI_CONTENT)

    assert "offset 1 splits a word or a character" in publish_documents(guide).output


def test_chapter_can_use_an_uploaded_picture(publish_documents, api, settings):
    settings.asset_directory.mkdir()
    (settings.asset_directory / "parcel.png").write_bytes(PNG_BYTES)

    publish_documents(build_guide(chapters=[build_chapter("parcel.png")]))

    assert get_guides(api)[0]["chapters"][0]["image"]["assetName"] == "parcel.png"


def test_two_files_cannot_share_an_id(run_command, tmp_path):
    for file_name in ("first.json", "second.json"):
        (tmp_path / file_name).write_text(json.dumps(build_guide()))

    output = run_command("guides", "publish", tmp_path).output

    assert "second.json: id: 'phishing' is already used by first.json" in output


def test_file_saved_on_windows_is_read(run_command, tmp_path, api):
    (tmp_path / "PHISHING.JSON").write_text(json.dumps(build_guide()), encoding="utf-8-sig")

    run_command("guides", "publish", tmp_path)

    assert get_guides(api) == [build_guide()]


def test_directory_without_guides_is_refused(publish_documents):
    assert "at least one .json file" in publish_documents().output
