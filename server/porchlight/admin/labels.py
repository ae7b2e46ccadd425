"""What editors see in place of stored values."""

from porchlight.alerts.models import AlertStatus
from porchlight.alerts.scam_types import ScamType
from porchlight.feeds.classification import Category

STATUS_LABELS = {
    AlertStatus.DRAFT: "Drafts",
    AlertStatus.PUBLISHED: "Published",
    AlertStatus.WITHDRAWN: "Withdrawn",
    AlertStatus.EXPIRED: "Expired",
}

# The label and tone that the app gives each type.
SCAM_TYPE_BADGES = {
    ScamType.PHISHING: ("Phishing", "info"),
    ScamType.IMPERSONATION: ("Impostors", "warning"),
    ScamType.INVESTMENT: ("Investment", "success"),
    ScamType.SHOPPING: ("Shopping", "primary"),
    ScamType.REMOTE_ACCESS: ("Remote access", "accent"),
    ScamType.INVOICE: ("Invoices", "warning"),
    ScamType.ROMANCE: ("Romance", "accent"),
    ScamType.JOBS: ("Jobs", "info"),
    ScamType.PRIZES: ("Prizes", "primary"),
    ScamType.RECOVERY: ("Recovery", "success"),
    ScamType.OTHER: ("Scam warning", "warning"),
}
SCAM_TYPE_LABELS = {scam_type: label for scam_type, (label, _tone) in SCAM_TYPE_BADGES.items()}

REVIEW_REASON_LABELS = {
    Category.NO_SUMMARY: "Came without a summary",
    Category.NO_DATE: "Came without a date",
    Category.SENSITIVE: "Sensitive subject",
    Category.TECHNICAL: "Looks like advice for IT staff",
    Category.NEWS: "Looks like news, not a warning",
    Category.UNCLEAR: "May be a scam warning",
    Category.UNRELATED: "Does not mention a scam",
}
