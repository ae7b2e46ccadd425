from typing import Literal, Self

from pydantic import EmailStr, PositiveFloat, PositiveInt, RedisDsn, SecretStr, model_validator

from porchlight.settings import EmailList, Settings


class BuildSettings(Settings):
    alert_lifetime_days: PositiveInt = 90
    feed_timeout_seconds: PositiveFloat = 20
    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    operator_emails: EmailList = ()

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        values = [self.smtp_host, self.mail_from, self.operator_emails]
        if any(values) and not all(values):
            raise ValueError("SMTP_HOST, MAIL_FROM and OPERATOR_EMAILS must be set together")
        return self


class WorkerSettings(BuildSettings):
    redis_url: RedisDsn
