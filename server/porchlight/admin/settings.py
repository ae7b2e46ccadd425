from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr

from porchlight.settings import EmailList, Settings

LOOPBACK_HOSTS = ["127.0.0.1", "localhost"]


def require_https(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("the URL must use https unless its host is a loopback address")
    return url


SecureUrl = Annotated[HttpUrl, AfterValidator(require_https)]


class ConsoleSettings(Settings):
    console_url: SecureUrl
    session_secret: SecretStr = Field(min_length=32)
    editor_emails: EmailList = Field(min_length=1)


class OidcSettings(ConsoleSettings):
    oidc_issuer: SecureUrl
    oidc_client_id: str
    oidc_client_secret: SecretStr
