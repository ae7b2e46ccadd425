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
    impersonat\w+, impost[eo]r, spoof\w*, bogus, pos(e|ing) as, trick(s|ed|ing)?( \w+)? into,
    (pretend|claim|purport)(s|ing)? to be"""
)

# Also common in policy and product safety news, so these need more evidence.
POSSIBLE_SCAM = compile_terms(
    r"""fraud, fraudulent, fake, phon(e)?y, deceptive, dishonest, identity theft, extortion,
    unauthori[sz]ed firm"""
)

WARNING = compile_terms(
    r"""warn(ed|ing)?, alert, advisory, beware, be aware, (watch|look) out, wary, vigilan\w+,
    caution, urged?, remind(ed|er)?, avoid(ing)?, spot(ting)?, recogni[sz]e, signs of, ignore,
    hang up, do not, don.t, never, stay safe, protect yourself, circulating"""
)

READER = compile_terms("you, your, yourself")

TACTIC = compile_terms(
    r"""impersonat\w+, pos(e|ing) as, pretend(ing)?, claim(s|ing)? to, purport\w*, target(ing)?,
    exploit(ing)?, trick(ing)?, lur(e|ing), steal(ing)?, ask(s|ed|ing)? (for|to), demand(ing)?,
    offer(ing)?, promis(e|ing), unsolicited, unexpected, call(er|ing)?, text, email, letter,
    message, link, website, ad(vert)?"""
)

# Reports of what an authority has done. These count in the summary too.
ENFORCEMENT = compile_terms(
    r"""sentenced, jailed, convict(ed|ion), indict\w+, plead\w* guilty, found guilty, prosecut\w+,
    (was|were|have|has been) (arrested|charged), fined, sue[sd], lawsuit, settlement, sanction,
    disqualified, wound up, extradit\w+, appear(s|ed)? in( \w+)*? court, enforcement action"""
)

# Words that make a headline news, although a warning's summary may well contain them.
NEWS = compile_terms(
    r"""arrested, arrests, charged, charges (laid|against), custody, ordered to, banned, seize[sd],
    raid, busted, dismantle[sd], shut down, crack(s|ing)? ?down, takes? action, case against,
    (send|return|issue)s( \S+)*? refund, speech, remarks, keynote, testimony, conference, summit,
    webinar, workshop, seminar, podcast, forum, roundtable, join us, appoint(s|ed), welcome[sd],
    (awareness|prevention|protection) (day|week|month|campaign), launch(es|ed), announce[sd],
    publishe[sd], unveil\w*, consultation, legislation, strategy, framework, charter, task ?force,
    partnership, (annual|new|quarterly) report, research, statistic, figures"""
)

# Usually news in a headline, but also what a scam is about or how much it has cost.
POSSIBLE_NEWS = compile_terms(
    r"""court, penalt(y|ies), award, vacanc(y|ies), new (law|rule|power|measure), regulation,
    agreement, minister, funding, survey, losses, million, billion, (wo)?m[ae]n, gang,
    (benefit|welfare) fraud\w*"""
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
