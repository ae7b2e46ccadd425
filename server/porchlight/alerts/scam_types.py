"""The scam types that an alert can have."""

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
