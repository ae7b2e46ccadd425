"""The scam types and bundled guides that an alert can refer to."""

from enum import StrEnum


class ScamType(StrEnum):
    PHISHING = "phishing"
    IMPERSONATION = "impersonation"
    INVESTMENT = "investment"
    SHOPPING = "shopping"
    REMOTE_ACCESS = "remote-access"
    INVOICE = "invoice"
    ROMANCE = "romance"
    JOBS = "jobs"
    PRIZES = "prizes"
    RECOVERY = "recovery"
    OTHER = "other"
