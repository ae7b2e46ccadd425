import pytest

from porchlight.feeds.links import defang_addresses, is_publisher_url

PUBLISHER_DOMAINS = {"office.example"}


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("See https://www.fees.example/pay.", "See www[.]fees[.]example/pay."),
        ("Mail from help@fees.example", "Mail from help@fees[.]example"),
        ("FEES.EXAMPLE", "FEES[.]EXAMPLE"),
        ("http://192.0.2.7/pay", "192[.]0[.]2[.]7/pay"),
        ("gov.uk.fees.example", "gov[.]uk[.]fees[.]example"),
    ],
)
def test_third_party_address_is_defanged(text, expected_text):
    assert defang_addresses(text, PUBLISHER_DOMAINS) == expected_text


@pytest.mark.parametrize(
    "text",
    ["Tell report.office.example", "Search GOV.UK", "A £1.45 fee in the U.S.", "A scam.Then more"],
)
def test_official_address_and_ordinary_text_are_unchanged(text):
    assert defang_addresses(text, PUBLISHER_DOMAINS) == text


@pytest.mark.parametrize(
    ("url", "expected_result"),
    [
        ("https://office.example/alert", True),
        ("http://news.office.example/alert", True),
        ("https://notoffice.example/", False),
        ("https://office.example@fees.example/", False),
        ("ftp://office.example/", False),
        ("", False),
    ],
)
def test_only_the_publishers_web_pages_count_as_its_urls(url, expected_result):
    assert is_publisher_url(url, PUBLISHER_DOMAINS) is expected_result
