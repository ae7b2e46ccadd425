"""The regions that alerts can be published to."""

ALL_REGIONS = "all"

REGION_NAMES = {
    ALL_REGIONS: "Everywhere",
    "GB": "United Kingdom",
    "IE": "Ireland",
    "US": "United States",
    "CA": "Canada",
    "AU": "Australia",
    "NZ": "New Zealand",
    "IN": "India",
    "SG": "Singapore",
    "ZA": "South Africa",
}


def parse_region_code(value: str) -> str:
    """Return the REGION_NAMES key that equals `value` in any letter case."""
    for region_code in REGION_NAMES:
        if region_code.lower() == value.lower():
            return region_code
    raise ValueError(f"unknown region code {value!r}; expected one of {', '.join(REGION_NAMES)}")
