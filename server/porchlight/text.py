import re
import unicodedata

# Control characters other than whitespace, the soft hyphen, zero-width spaces and direction
# overrides. Joiners stay, because emoji and several scripts need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff]"
)


def normalize_line(text: str) -> str:
    """Return `text` as one line, with single spaces and no invisible characters."""
    return unicodedata.normalize("NFC", " ".join(INVISIBLE_CHARACTERS.sub("", text).split()))
