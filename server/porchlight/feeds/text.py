"""Turns a feed's HTML into short plain text."""

import re
from collections.abc import Iterable

from bs4 import BeautifulSoup
from bs4.exceptions import ParserRejectedMarkup

from porchlight.text import normalize_line

ELLIPSIS = "\N{HORIZONTAL ELLIPSIS}"
PARAGRAPH_SEPARATOR = "\N{PARAGRAPH SEPARATOR}"

# Only the start of an article is used, and parsing is the slowest step of a build.
MAX_HTML_LENGTH = 30_000

BLOCK_TAGS = ["p", "div", "br", "li", "tr", "dt", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6"]
CELL_TAGS = ["td", "th", "dd"]
NON_CONTENT_SELECTOR = ", ".join(
    [
        "script, style, figure, nav, .visually-hidden, .byline",
        # Drupal, which many governments use, adds labels, the author and the date to a summary.
        ".field__label, .field--name-uid, .field--name-created",
        "span:has(> time), span:has(+ span > time)",
    ]
)

BYLINE = re.compile(r"(?i:(?:written |posted |submitted )?by):? [A-Z]\S*(?: \S+){0,9}(?<![.!?:])")
DATELINE = re.compile(
    r"^(?:last )?(?:updated|published|posted)(?: on)?:? (?:\d{1,2} \w+|\w+ \d{1,2},) \d{4}[.:]? ?",
    re.IGNORECASE,
)
LINK_TEXT = r"(?:read|learn|find out) more|continue reading|read the full \w+"
# A link label counts only at the start of a sentence: "Call us to find out more." is content.
TRAILING_LINK = re.compile(
    rf"(?:^|(?<=[.!?\]{ELLIPSIS}]) ?)\[?(?:{LINK_TEXT})\b[^.!?]{{0,200}}\W{{0,5}}$"
    r"|\bThe post .{1,300} (?:appeared first|first appeared) on .{1,100}$",
    re.IGNORECASE,
)
TRUNCATION_MARK = re.compile(rf" ?\[(?:{ELLIPSIS}|\.\.\.)\]$")
SENTENCE_END = re.compile(r"(?<=\w\w[.!?]) (?=[A-Z])")


def extract_paragraphs(html: str) -> list[str]:
    """Return the text of each block in `html`, or nothing if the markup cannot be parsed."""
    try:
        # The wrapper stops Beautiful Soup from mistaking a short text for a URL or a file name.
        document = BeautifulSoup(f"<div>{html[:MAX_HTML_LENGTH]}</div>", "html.parser")
    except ParserRejectedMarkup:
        return []
    for element in document.select(NON_CONTENT_SELECTOR):
        element.extract()
    for element in document.find_all(CELL_TAGS):
        element.append(" ")
    for element in document.find_all(BLOCK_TAGS):
        element.insert(0, PARAGRAPH_SEPARATOR)
        element.append(PARAGRAPH_SEPARATOR)
    paragraphs = map(normalize_line, document.get_text().split(PARAGRAPH_SEPARATOR))
    return [paragraph for paragraph in paragraphs if paragraph]


def build_summary(paragraphs: Iterable[str], title: str) -> str:
    """Join `paragraphs` without bylines, "Read more" links or a repeat of `title`."""
    summary = ""
    for paragraph in paragraphs:
        text = TRAILING_LINK.sub("", DATELINE.sub("", paragraph)).strip()
        if not text or BYLINE.fullmatch(text) or text.casefold() == title.casefold():
            continue
        # Headings and list items end without punctuation.
        separator = ". " if summary[-1:].isalnum() and text[0].isupper() else " "
        summary += separator + TRUNCATION_MARK.sub(ELLIPSIS, text)
    return summary.strip()


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` at a sentence end in the second half of the limit, or else at a word."""
    if len(text) <= max_length:
        return text
    sentence_ends = list(SENTENCE_END.finditer(text, max_length // 2, max_length))
    if sentence_ends:
        return text[: sentence_ends[-1].start()]
    return text[: max_length - len(ELLIPSIS)].rsplit(" ", 1)[0] + ELLIPSIS
