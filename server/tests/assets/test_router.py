import pytest

from tests.factories import MP4_BYTES, PNG_BYTES


@pytest.fixture(autouse=True)
def store_files(settings):
    settings.asset_directory.mkdir()
    (settings.asset_directory / "clip.mp4").write_bytes(MP4_BYTES)
    (settings.asset_directory / "notes.txt").write_text("Not an asset")
    outside_path = settings.asset_directory.parent / "outside.png"
    outside_path.write_bytes(PNG_BYTES)
    (settings.asset_directory / "symlink.png").symlink_to(outside_path)


def test_uploaded_file_is_served_with_its_media_type(api):
    response = api.get("/assets/clip.mp4")

    assert (response.headers["content-type"], response.content) == ("video/mp4", MP4_BYTES)


def test_bundled_family_video_is_served(api):
    response = api.get("/assets/family-video.mp4", headers={"Range": "bytes=4-7"})

    assert response.content == b"ftyp"


@pytest.mark.parametrize(
    ("byte_range", "start", "end"), [("0-1", 0, 1), ("90-", 90, 99), ("-5", 95, 99)]
)
def test_range_request_gets_that_range(api, byte_range, start, end):
    response = api.get("/assets/clip.mp4", headers={"Range": f"bytes={byte_range}"})

    assert response.status_code == 206
    assert response.headers["content-range"] == f"bytes {start}-{end}/100"
    assert response.content == MP4_BYTES[start : end + 1]


def test_range_past_the_end_gives_416(api):
    assert api.get("/assets/clip.mp4", headers={"Range": "bytes=100-"}).status_code == 416


@pytest.mark.parametrize(
    "name",
    ["missing.png", "notes.txt", "symlink.png", "..%2Foutside.png", "..%5Coutside.png", "a%00.png"],
)
def test_only_assets_inside_the_directory_are_served(api, name):
    assert api.get(f"/assets/{name}").status_code == 404
