"""Checks that the server agrees with the content that the app bundles."""

import json

from dev.sample_data import BUNDLED_GUIDE_DIRECTORY
from porchlight.feeds.topics import TOPIC_TERMS
from porchlight.regions import ALL_REGIONS, REGION_NAMES

UNSUPPORTED_REGION_CODE = "ZZ"


def read_bundled_guides():
    return [json.loads(path.read_bytes()) for path in BUNDLED_GUIDE_DIRECTORY.glob("*.json")]


def test_regions_match_the_apps():
    app_regions = json.loads((BUNDLED_GUIDE_DIRECTORY.parent / "regions.json").read_bytes())
    app_codes = {region["regionCode"] for region in app_regions}

    assert app_codes - {UNSUPPORTED_REGION_CODE} == set(REGION_NAMES) - {ALL_REGIONS}


def test_feed_topics_match_the_bundled_guides():
    expected_types = {guide["id"]: guide["scamType"] for guide in read_bundled_guides()}

    assert {topic.guide_id: topic.scam_type for topic in TOPIC_TERMS} == expected_types


def test_bundled_guides_can_be_published(run_command):
    result = run_command("guides", "publish", BUNDLED_GUIDE_DIRECTORY)

    assert result.output.startswith(f"Guides: {len(read_bundled_guides())} published")
