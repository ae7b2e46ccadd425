import pytest

from porchlight.feeds.classification import Category, classify_item
from porchlight.feeds.topics import select_topic


@pytest.mark.parametrize(
    ("title", "summary"),
    [
        ("Scam alert: survey rewards", "Reports have doubled this month."),
        ("Amberline (Clone) - Warning on Unauthorised Firm", "Unauthorised investment firm"),
        ("Roof repair scams", "Police warn that they follow every storm."),
        ("Charity scams after the floods", "Check the charity before you give."),
        ("New toll road scam", "Texts demand payment within a day."),
        ("Beware of fake parking fines", "The letters look official."),
        ("Warning over court fine texts", "Scammers demand payment."),
        ("Fake rental listings", "Scammers steal photos of real homes."),
        ("Watch out at the cash machine", "A new scam has reached the high street."),
        ("That is not your bank", "Fraudsters pose as staff and ask for your code."),
    ],
)
def test_clear_warning_is_published(title, summary):
    assert classify_item(title, summary, has_date=True) == Category.SCAM_WARNING


@pytest.mark.parametrize(
    ("title", "summary", "expected_category"),
    [
        ("Scam alert: parcel texts", "", Category.NO_SUMMARY),
        ("Scam alert: sextortion emails", "Do not pay.", Category.SENSITIVE),
        ("Phishing kit exploits a vulnerability", "Patch your servers.", Category.TECHNICAL),
        ("Minister unveils plan to stop scam texts", "It will protect you.", Category.NEWS),
        ("Three arrested over phone scam", "Police urge caution.", Category.NEWS),
        ("Scammer targeted pensioners", "He was jailed for six years.", Category.NEWS),
        ("Networks block a billion scam texts", "The total has doubled.", Category.NEWS),
        ("Warning over fake toys", "Small parts can come loose.", Category.UNCLEAR),
        ("Banks and payment fraud", "Firms should trace funds faster.", Category.UNCLEAR),
        ("Our year", "We worked on scams, mergers and pricing.", Category.UNCLEAR),
        ("Warning: ice on the roads", "Avoid travel if you can.", Category.UNRELATED),
        ("Scampi recalled", "Do not eat it if you bought it.", Category.UNRELATED),
    ],
)
def test_other_item_is_a_draft_with_a_reason(title, summary, expected_category):
    assert classify_item(title, summary, has_date=True) == expected_category


def test_warning_without_a_date_is_a_draft():
    assert classify_item("Scam alert: texts", "Do not pay.", has_date=False) == Category.NO_DATE


@pytest.mark.parametrize(
    ("title", "expected_guide_id"),
    [
        ("Scammers offer to recover your money", "recovery"),
        ("QR code scams in car parks", "qr-codes"),
        ("Tech support scammers impersonate your provider", "remote-access"),
        ("Dating app scams lead to crypto", "romance"),
        ("Scam texts that start Hi Mum", "family-emergency"),
        ("Fake invoices sent by email", "fake-invoices"),
        ("Job scams by text", "jobs"),
        ("Lottery scam letters", "prizes"),
        ("Fake trading platforms", "investment"),
        ("Rental scams target students", "selling-renting"),
        ("Puppy scams", "online-shopping"),
        ("Fake passport renewal websites", "fake-websites"),
        ("Scammers pose as Trading Standards", "impersonation"),
        ("Parcel delivery scam", "phishing"),
        ("Talk about scams", None),
        ("Investment in jobs rises", None),
    ],
)
def test_title_selects_the_most_specific_guide(title, expected_guide_id):
    assert select_topic(title, "").guide_id == expected_guide_id


def test_general_title_takes_the_summarys_most_frequent_topic():
    topic = select_topic("A new scam", "A text or email with a link promises a prize.")

    assert topic.guide_id == "phishing"
