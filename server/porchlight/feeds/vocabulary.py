"""The groups of terms that the publication rules refer to. Each term is a regular expression."""

import re


def compile_terms(terms: str) -> re.Pattern[str]:
    """Compile comma-separated `terms` into one pattern for whole words, singular or plural."""
    alternatives = "|".join(term.strip() for term in terms.split(","))
    return re.compile(rf"\b(?:{alternatives})s?\b", re.IGNORECASE)


# The publisher itself labels the item as a warning.
WARNING_LABEL = compile_terms(
    r"""(scam|fraud|phishing) (alert|warning|advisory), clone (firm|of), (?<=\()clone(?=\)),
    warn(ing)?s? (on|about|against|of|over) (an )?(unauthori[sz]ed|unlicen[sc]ed|unregistered)"""
)

SCAM = compile_terms(
    r"""scam, scamm(er|ed|ing), fraudster, con artist, swindler, (ph|sm|v|qu)ishing,
    impersonat\w+, impost[eo]r, spoof\w*, bogus, pos(e|ing) as, pretend(s|ing)? to be"""
)

# Also common in policy and enforcement news, so these count only beside a warning.
POSSIBLE_SCAM = compile_terms(
    r"""fraud, fraudulent, fake, phon(e)?y, deceptive, dishonest, identity theft, extortion,
    unauthori[sz]ed firm"""
)

WARNING = compile_terms(
    r"""warn(ed|ing)?, alert, advisory, beware, be aware, (watch|look) out, wary, vigilan\w+,
    caution, urged?, remind(ed|er)?, avoid(ing)?, spot(ting)?, recogni[sz]e, signs of, ignore,
    hang up, do not, don.t, never, stay safe, protect yourself"""
)

READER = compile_terms("you, your, yourself")

TACTIC = compile_terms(
    r"""impersonat\w+, pos(e|ing) as, pretend(ing)?, claim(s|ing)? to, purport\w*,
    target(ed|ing)?, exploit(ing)?, trick(ed|ing)?, lur(e|ed|ing), steal(ing)?, circulating,
    ask(s|ed|ing)? (for|to), demand(ing)?, unsolicited, unexpected, fake, caller, phone call,
    text, email, letter, message, link"""
)

# Reports of what an authority has done. These count in the summary too.
ENFORCEMENT = compile_terms(
    r"""sentenced, jailed, convict(ed|ion), indict\w+, plead\w* guilty, found guilty, prosecut\w+,
    fined, sue[sd], lawsuit, settlement, disqualified, wound up, extradit\w+,
    (appear|appears|appeared) in( \w+)*? court, enforcement action"""
)

# Words that make a headline news, although a warning's summary may well contain them.
NEWS = compile_terms(
    r"""arrested, arrests, charged, charges (laid|against), court, banned, penalt(y|ies), seize[sd],
    raid, busted, dismantle[sd], shut down, crack(s|ing)? ?down, takes? action, case against,
    speech, remarks, keynote, testimony, conference, summit, webinar, workshop, seminar, podcast,
    forum, roundtable, award, appoint\w+, vacanc(y|ies), awareness (day|week|month|campaign),
    prevention (week|month), launch(es|ed), announce[sd], publishe[sd], welcome[sd], unveil\w*,
    consultation, legislation, new (law|rule|power|measure), regulation, strategy, framework,
    charter, task ?force, partnership, agreement, minister, funding, (annual|new|quarterly) report,
    survey, research, statistic, figures, losses"""
)

# Advisories for system administrators.
TECHNICAL = compile_terms(
    r"""vulnerabilit(y|ies), CVE-\d+, zero-day, ransomware, botnet, (threat|cyber) actor,
    state-(sponsored|linked|backed), spear-?phishing, indicators of compromise, firmware,
    critical infrastructure, network defender, system administrator, your organi[sz]ation, DMARC"""
)

# An editor checks the wording before it appears on a family's home screen.
SENSITIVE = compile_terms(
    r"""sextortion, sexual\w*, (intimate|explicit) (image|photo|video), nude, porn\w*,
    child abuse, suicide, self-harm"""
)
