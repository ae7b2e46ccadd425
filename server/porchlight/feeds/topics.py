"""Assigns a scam type and a guide to a feed item."""

from dataclasses import dataclass

from porchlight.alerts.scam_types import ScamType
from porchlight.feeds.vocabulary import POSSIBLE_SCAM, SCAM, compile_terms


@dataclass(frozen=True)
class Topic:
    scam_type: ScamType
    guide_id: str | None


GENERAL_TOPIC = Topic(ScamType.OTHER, None)

# Ordered from specific to general: most scams involve a message and a false identity.
TOPIC_TERMS = {
    Topic(ScamType.RECOVERY, "recovery"): compile_terms(
        r"""recovery (scam|fraud|service|room|firm|agent), (fund|money|asset) recovery,
        recover (\w+ )?(money|fund|losse|crypto), (already|have you) lost money, re-?victimi\w+"""
    ),
    Topic(ScamType.PHISHING, "qr-codes"): compile_terms("QR, quishing"),
    Topic(ScamType.REMOTE_ACCESS, "remote-access"): compile_terms(
        r"remote(ly)?[ -](access|desktop), tech(nical)?[ -]support, screen[ -]shar\w+, pop-up"
    ),
    Topic(ScamType.ROMANCE, "romance"): compile_terms(
        "romance, romantic, dating, relationship scam, online relationship, catfishing, valentine"
    ),
    Topic(ScamType.IMPERSONATION, "family-emergency"): compile_terms(
        r"""family emergency, grandparent, grandchild, hi (mum|mom|dad), voice[ -]clon\w+,
        cloned voice, virtual kidnapping, fake friend"""
    ),
    Topic(ScamType.INVOICE, "fake-invoices"): compile_terms(
        """invoice, business email compromise, payment (redirection|diversion), false billing,
        mandate fraud, CEO fraud"""
    ),
    Topic(ScamType.JOBS, "jobs"): compile_terms(
        r"job, job ?seeker, recruit\w+, employment, work[ -]from[ -]home, task scam, money mule"
    ),
    Topic(ScamType.PRIZES, "prizes"): compile_terms(
        "prize, lotter(y|ies), sweepstake, giveaway, inheritance, unclaimed, winnings"
    ),
    Topic(ScamType.INVESTMENT, "investment"): compile_terms(
        r"""invest(ment|or|ing)?, crypto(currency|currencies)?, bitcoin, trading(?! standards),
        forex, ponzi, pension, bonds, (fund|asset|wealth) management, clone(?! (web)?site)"""
    ),
    Topic(ScamType.SHOPPING, "selling-renting"): compile_terms(
        "rent(al|er|ing)?, landlord, tenant, accommodation, selling online, overpayment"
    ),
    Topic(ScamType.SHOPPING, "online-shopping"): compile_terms(
        r"""shop\w*, online (store|sale|marketplace), retailer, purchase, buy(er|ing), seller,
        (concert|event|fake) ticket, ticket(ing)? (scam|fraud), black friday, brushing, bargain,
        pet, pupp(y|ies), travel, vacation, booking"""
    ),
    Topic(ScamType.PHISHING, "fake-websites"): compile_terms(
        r"""(fake|spoof\w*|clon\w+|copy\w*|look-?alike|fraudulent)( \w+)?( \w+)? (web)?site,
        search (result|ad)"""
    ),
    Topic(ScamType.IMPERSONATION, "impersonation"): compile_terms(
        r"""impersonat\w+, impost[eo]r, pos(e|ing) as, (pretend|claim|purport)(s|ing)? to be,
        spoof\w*, arrest, warrant, courier fraud, safe account, card collection,
        (tax|bank|police|government) (scam|official|officer), benefits"""
    ),
    Topic(ScamType.PHISHING, "phishing"): compile_terms(
        """(ph|sm|v)ishing, text, SMS, email(?! address), link, parcel, delivery, toll, password,
        log-?in, (verification|one-time|security) code, account takeover"""
    ),
}


def select_topic(title: str, summary: str) -> Topic:
    """Return the first topic that the title names, or else the summary's most frequent one."""
    text = f"{title}\n{summary}"
    if not (SCAM.search(text) or POSSIBLE_SCAM.search(text)):
        return GENERAL_TOPIC
    for topic, terms in TOPIC_TERMS.items():
        if terms.search(title):
            return topic
    match_counts = {topic: len(terms.findall(summary)) for topic, terms in TOPIC_TERMS.items()}
    best_topic = max(match_counts, key=lambda topic: match_counts[topic])
    return best_topic if match_counts[best_topic] else GENERAL_TOPIC
