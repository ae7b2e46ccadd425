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

SCAM_TYPE_LABELS = {
    ScamType.PHISHING: "Phishing",
    ScamType.IMPERSONATION: "Impersonation",
    ScamType.INVESTMENT: "Investment",
    ScamType.SHOPPING: "Shopping",
    ScamType.REMOTE_ACCESS: "Remote access",
    ScamType.INVOICE: "Invoices",
    ScamType.ROMANCE: "Romance",
    ScamType.JOBS: "Jobs",
    ScamType.PRIZES: "Prizes",
    ScamType.RECOVERY: "Recovery",
    ScamType.OTHER: "Other",
}

REVIEW_REASON_LABELS = {
    Category.NO_SUMMARY: "Came without a summary",
    Category.NO_DATE: "Came without a date",
    Category.SENSITIVE: "Sensitive subject",
    Category.TECHNICAL: "Looks like advice for IT staff",
    Category.NEWS: "Looks like news, not a warning",
    Category.UNCLEAR: "May be a scam warning",
    Category.UNRELATED: "Does not mention a scam",
}
