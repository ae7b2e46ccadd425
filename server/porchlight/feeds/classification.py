"""Decides whether a feed item is published or waits for an editor.

A wrong draft costs an editor a click, and a wrong publication reaches every phone in a region.
So an item is published only on positive evidence.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from porchlight.feeds.vocabulary import (
    ENFORCEMENT,
    NEWS,
    POSSIBLE_NEWS,
    POSSIBLE_SCAM,
    READER,
    SCAM,
    SENSITIVE,
    TACTIC,
    TECHNICAL,
    WARNING,
    WARNING_LABEL,
)


class Category(StrEnum):
    """SCAM_WARNING is published. Every other category is the reason for a draft."""

    SCAM_WARNING = "scam-warning"
    NO_SUMMARY = "no-summary"
    NO_DATE = "no-date"
    SENSITIVE = "sensitive"
    TECHNICAL = "technical"
    NEWS = "news"
    UNCLEAR = "unclear"
    UNRELATED = "unrelated"


@dataclass(frozen=True)
class Rule:
    """Applies when each pattern in `title` is in the title, and each in `text` is anywhere."""

    category: Category
    title: Sequence[re.Pattern[str]] = ()
    text: Sequence[re.Pattern[str]] = ()


# The first rule that applies decides.
RULES = [
    Rule(Category.SENSITIVE, text=[SENSITIVE]),
    Rule(Category.SCAM_WARNING, title=[WARNING_LABEL]),
    Rule(Category.TECHNICAL, text=[TECHNICAL]),
    Rule(Category.NEWS, title=[NEWS]),
    Rule(Category.NEWS, text=[ENFORCEMENT]),
    # The title warns.
    Rule(Category.SCAM_WARNING, title=[WARNING], text=[SCAM]),
    Rule(Category.SCAM_WARNING, title=[WARNING, POSSIBLE_SCAM], text=[TACTIC]),
    Rule(Category.NEWS, title=[POSSIBLE_NEWS]),
    # The title names a scam, and the item warns, advises or says how the scam works.
    Rule(Category.SCAM_WARNING, title=[SCAM], text=[WARNING]),
    Rule(Category.SCAM_WARNING, title=[SCAM], text=[READER]),
    Rule(Category.SCAM_WARNING, title=[SCAM], text=[TACTIC]),
    Rule(Category.SCAM_WARNING, title=[POSSIBLE_SCAM], text=[SCAM, TACTIC]),
    # The title does neither, so the item must also address the reader.
    Rule(Category.SCAM_WARNING, text=[SCAM, TACTIC, READER]),
    Rule(Category.SCAM_WARNING, text=[SCAM, WARNING, READER]),
    Rule(Category.UNCLEAR, text=[SCAM]),
    Rule(Category.UNCLEAR, text=[POSSIBLE_SCAM]),
]


def classify_item(title: str, summary: str, *, has_date: bool) -> Category:
    if not summary:
        return Category.NO_SUMMARY
    category = _apply_rules(title, f"{title}\n{summary}")
    if category == Category.SCAM_WARNING and not has_date:
        return Category.NO_DATE
    return category


def _apply_rules(title: str, text: str) -> Category:
    for rule in RULES:
        matches_title = all(pattern.search(title) for pattern in rule.title)
        if matches_title and all(pattern.search(text) for pattern in rule.text):
            return rule.category
    return Category.UNRELATED
