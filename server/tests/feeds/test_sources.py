import pytest

from porchlight.feeds.sources import read_sources
from porchlight.input_files import InputError
from porchlight.settings import DEFAULT_SOURCES_FILE

OPEN_TERMS = ("US public domain", "Open Government Licence", "Public sector information", "CC BY")


def test_default_sources_are_enabled_only_under_open_terms():
    sources = read_sources(DEFAULT_SOURCES_FILE)

    enabled_ids = [source.id for source in sources if source.enabled]
    assert enabled_ids == [source.id for source in sources if source.terms.startswith(OPEN_TERMS)]


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_message"),
    [
        ("America/New_York", "Eastern", r"sources\[0\]\.time_zone"),
        ('region = "US"', 'region = "USA"', r"sources\[0\]\.region"),
        ('id = "us-ic3"', 'id = "us-ftc"', r"sources\[1\]\.id: 'us-ftc' is already used"),
        ("enabled = true", "enabled = yes", "invalid TOML.*line"),
    ],
)
def test_invalid_source_is_named(tmp_path, valid_text, invalid_text, expected_message):
    path = tmp_path / "sources.toml"
    path.write_text(DEFAULT_SOURCES_FILE.read_text().replace(valid_text, invalid_text))

    with pytest.raises(InputError, match=expected_message):
        read_sources(path)
