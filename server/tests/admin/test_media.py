import re

import pytest

from porchlight.admin.console import MAX_REQUEST_BYTES
from porchlight.assets.uploads import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES
from tests.admin.support import parse_page
from tests.factories import MP4_BYTES, PNG_BYTES, build_chapter, build_guide, store_guide


def upload_file(editor, content, file_name="parcel.png"):
    return editor.submit_form("/media", files={"file": (file_name, content)})


def get_asset_names(response):
    return [heading.text for heading in parse_page(response).select(".gallery h2")]


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PNG_BYTES, "image/png"), (MP4_BYTES + bytes(MAX_IMAGE_BYTES), "video/mp4")],
    ids=["picture", "video"],
)
def test_upload_is_served_with_the_type_of_its_content(editor, api, content, expected_type):
    [name] = get_asset_names(upload_file(editor, content, "misnamed.jpg"))

    response = api.get(f"/assets/{name}")

    assert (response.headers["content-type"], response.content) == (expected_type, content)


@pytest.mark.parametrize(
    ("file_name", "expected_stem"),
    [("My Picture (2).PNG", "my-picture-2"), ("../../up.png", "up"), ("चित्र.png", "upload")],
)
def test_asset_name_is_safe_in_a_path(editor, file_name, expected_stem):
    [name] = get_asset_names(upload_file(editor, PNG_BYTES, file_name))

    assert re.fullmatch(rf"{expected_stem}-[0-9a-f]{{8}}\.png", name)


def test_same_file_twice_is_stored_once(editor):
    upload_file(editor, PNG_BYTES)

    assert len(get_asset_names(upload_file(editor, PNG_BYTES))) == 1


def test_different_file_with_the_same_name_replaces_nothing(editor):
    upload_file(editor, PNG_BYTES)

    assert len(get_asset_names(upload_file(editor, PNG_BYTES + b"edited"))) == 2


@pytest.mark.parametrize(
    ("header", "padding_bytes", "expected_message"),
    [
        (b"", 0, "Choose a PNG"),
        (b"<svg></svg>", 0, "Choose a PNG"),
        (PNG_BYTES, MAX_IMAGE_BYTES, "over 1 MB"),
        (MP4_BYTES, MAX_VIDEO_BYTES, "over 20 MB"),
    ],
    ids=["empty", "other type", "large picture", "large video"],
)
def test_unsuitable_file_is_refused(editor, header, padding_bytes, expected_message):
    response = upload_file(editor, header + bytes(padding_bytes))

    assert expected_message in parse_page(response).select_one("[role=alert]").text
    assert get_asset_names(response) == []


def test_request_body_has_a_hard_limit(editor):
    assert upload_file(editor, bytes(MAX_REQUEST_BYTES)).status_code == 413


def test_storage_failure_is_explained(editor, settings):
    settings.asset_directory.write_text("A file where the directory should be")

    assert "could not store the file" in upload_file(editor, PNG_BYTES).text


def test_unused_upload_can_be_deleted(editor, api):
    [name] = get_asset_names(upload_file(editor, PNG_BYTES))

    editor.submit_form(f"/media/{name}/delete")

    assert api.get(f"/assets/{name}").status_code == 404


def test_picture_in_a_guide_cannot_be_deleted(editor, engine):
    [name] = get_asset_names(upload_file(editor, PNG_BYTES))
    store_guide(engine, build_guide(chapters=[build_chapter(name)]))

    response = editor.submit_form(f"/media/{name}/delete")

    assert (response.status_code, get_asset_names(response)) == (409, [name])
