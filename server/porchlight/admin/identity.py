"""Establishes who a visitor is, through the operator's OpenID Connect provider."""

from dataclasses import dataclass
from typing import Protocol

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from fastapi import Request, Response
from joserfc.errors import JoseError

from porchlight.admin.settings import OidcSettings

# ValueError covers a provider that answers with something other than JSON.
PROVIDER_ERRORS = (AuthlibBaseError, JoseError, httpx2.HTTPError, ValueError)


class IdentityError(Exception):
    """The provider is unreachable, or did not confirm an identity."""


@dataclass(frozen=True)
class Identity:
    email: str
    is_verified: bool


class IdentityProvider(Protocol):
    async def start_sign_in(self, request: Request, callback_url: str) -> Response:
        """Return the redirect that leads the visitor to `callback_url`."""

    async def complete_sign_in(self, request: Request) -> Identity:
        """Return the identity that the request to the callback URL proves."""


class OidcProvider:
    def __init__(self, settings: OidcSettings) -> None:
        issuer = str(settings.oidc_issuer).rstrip("/")
        self._client = OAuth().register(
            "oidc",
            client_id=settings.oidc_client_id,
            client_secret=settings.oidc_client_secret.get_secret_value(),
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            client_kwargs={"scope": "openid email", "code_challenge_method": "S256"},
        )

    async def start_sign_in(self, request: Request, callback_url: str) -> Response:
        try:
            response: Response = await self._client.authorize_redirect(request, callback_url)
        except PROVIDER_ERRORS as error:
            raise IdentityError(repr(error)) from error
        return response

    async def complete_sign_in(self, request: Request) -> Identity:
        try:
            token = await self._client.authorize_access_token(request)
            # Some providers leave the email claims out of the ID token.
            claims = await self._client.userinfo(token=token)
        except PROVIDER_ERRORS as error:
            raise IdentityError(repr(error)) from error
        id_token_claims = token.get("userinfo")
        if not id_token_claims or id_token_claims["sub"] != claims.get("sub"):
            raise IdentityError("the ID token is missing, or its sub differs from userinfo's")
        return Identity(str(claims.get("email", "")), claims.get("email_verified") is True)
