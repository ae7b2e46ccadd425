"""A stand-in for the OpenID Connect provider. It signs every visitor in as one editor."""

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from starlette.datastructures import URL

from porchlight.admin.identity import Identity

EDITOR_EMAIL = "editor@example.com"


class StandInIdentityProvider:
    async def start_sign_in(self, request: Request, callback_url: str) -> Response:
        # A relative redirect keeps the cookie on the host in use: localhost or 127.0.0.1.
        return RedirectResponse(URL(callback_url).path)

    async def complete_sign_in(self, request: Request) -> Identity:
        return Identity(EDITOR_EMAIL, is_verified=True)
