import json

import pytest

from tests.feeds.support import FIXTURE_DIRECTORY, build_entry, build_feed, write_sources


@pytest.fixture
def preview_fixture(run_command):
    def run_preview(file_name, *options):
        result = run_command("alerts", "preview", FIXTURE_DIRECTORY / file_name, *options)
        return json.loads(result.output)

    return run_preview


@pytest.fixture
def preview_bytes(preview_fixture, tmp_path):
    def run_preview(content):
        path = tmp_path / "feed.xml"
        path.write_bytes(content)
        return preview_fixture(path)

    return run_preview


def test_item_is_printed_clean_and_classified(preview_fixture):
    items = preview_fixture("consumer_blog.xml", "--time-zone=America/New_York")

    assert items[0] == {
        "title": "That isn\N{RIGHT SINGLE QUOTATION MARK}t your water company calling",
        "body": (
            "Scammers pretend to be your water company "
            "and send you to water-bills[.]example to pay."
        ),
        "publishedAt": "2026-10-21T19:05:00Z",
        "scamType": "impersonation",
        "status": "published",
        "category": "scam-warning",
        "guideId": "impersonation",
        "sourceUrl": "https://consumer.example/alerts/water-company",
    }


@pytest.mark.parametrize(
    ("file_name", "expected_statuses"),
    [
        ("consumer_blog.xml", ["published", "draft"]),
        ("headlines_only.xml", ["draft"]),
        ("firm_warnings.xml", ["published"]),
        ("government_news.atom", ["published"]),
    ],
)
def test_every_item_gets_a_status(preview_fixture, file_name, expected_statuses):
    assert [item["status"] for item in preview_fixture(file_name)] == expected_statuses


def test_no_database_is_needed(preview_fixture, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert len(preview_fixture("headlines_only.xml")) == 1


def test_time_zone_comes_from_the_source_that_the_feed_links_to(preview_fixture, settings):
    write_sources(settings, {"regulator": "https://www.regulator.example/feed"}, enabled=False)

    assert preview_fixture("firm_warnings.xml")[0]["publishedAt"] == "2026-07-14T15:20:00Z"


def test_atom_entry_uses_its_content_and_updated_date(preview_fixture):
    [item] = preview_fixture("government_news.atom")

    assert item["body"] == "Fraudsters send refund offers."
    assert item["publishedAt"] == "2026-10-19T09:15:00Z"


def test_scam_address_in_a_custom_tag_is_defanged(preview_fixture):
    [item] = preview_fixture("firm_warnings.xml")

    assert item["body"].endswith("Website: amberline[.]example/join")


def test_link_to_another_site_is_dropped(preview_bytes):
    [item] = preview_bytes(build_feed(build_entry(link="https://parcel-fees.example/pay")))

    assert item["sourceUrl"] is None


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [("Q&A: fees < £5", "Q&A: fees < £5"), ("It&#039;s a <b>scam</b>", "It's a scam")],
)
def test_title_is_plain_text(preview_bytes, title, expected_title):
    assert preview_bytes(build_feed(build_entry(title=title)))[0]["title"] == expected_title


def test_overlong_text_is_shortened(preview_bytes):
    [item] = preview_bytes(build_feed(build_entry(title="Scam " * 99, description="Pay " * 9999)))

    assert (len(item["title"]), len(item["body"])) == (195, 596)


def test_entry_without_a_title_is_skipped(preview_bytes):
    assert len(preview_bytes(build_feed(build_entry(title=None), build_entry(guid="2")))) == 1


def test_broken_html_in_one_entry_does_not_fail_the_feed(preview_bytes):
    content = build_feed(build_entry(description="<![unknown[ text"), build_entry(guid="2"))

    assert len(preview_bytes(content)) == 2


def test_repeated_entry_is_read_once(preview_bytes):
    assert len(preview_bytes(build_feed(build_entry(), build_entry()))) == 1


def test_undefined_entity_is_tolerated(preview_bytes):
    content = build_feed(build_entry()).replace(b"small fee", b"small&nbsp;fee")

    assert preview_bytes(content)[0]["body"] == "Texts ask you for a small fee."


def test_feed_without_items_gives_an_empty_array(preview_bytes):
    assert preview_bytes(build_feed()) == []


def test_web_page_is_refused(run_command, tmp_path):
    path = tmp_path / "page.html"
    path.write_text("<html><body>Checking your browser</body></html>")

    result = run_command("alerts", "preview", path)

    assert result.exit_code == 1
    assert "not an RSS or Atom feed" in result.output
