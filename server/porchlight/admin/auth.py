"""Sign-in routes, and the guards on every other route."""

import logging
import secrets

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status

from porchlight.admin.dependencies import ProviderDependency, SettingsDependency
from porchlight.admin.identity import IdentityError
from porchlight.admin.rendering import redirect_to, render_page

logger = logging.getLogger(__name__)
router = APIRouter()


def require_editor(request: Request, settings: SettingsDependency) -> None:
    # Checked on every request, so that removing an address from EDITOR_EMAILS ends its sessions.
    if request.session.get("email") not in settings.editor_emails:
        raise HTTPException(status.HTTP_401_UNAUTHORIZED)


async def verify_csrf_token(request: Request) -> None:
    if request.method in {"GET", "HEAD"}:
        return
    submitted_token = str((await request.form()).get("csrf_token", ""))
    if not secrets.compare_digest(submitted_token.encode(), request.session["csrf_token"].encode()):
        raise HTTPException(status.HTTP_403_FORBIDDEN)


EDITOR_GUARDS = [Depends(require_editor), Depends(verify_csrf_token)]


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", {"error": None})


@router.get("/sign-in/start")
async def start_sign_in(
    request: Request, settings: SettingsDependency, provider: ProviderDependency
) -> Response:
    callback_url = f"{str(settings.console_url).rstrip('/')}/sign-in/callback"
    try:
        return await provider.start_sign_in(request, callback_url)
    except IdentityError as error:
        logger.warning("Could not start sign-in: %s", error)
        message = "The sign-in service is not answering. Try again in a few minutes."
        return _render_error(request, message, status.HTTP_502_BAD_GATEWAY)


@router.get("/sign-in/callback")
async def complete_sign_in(
    request: Request, settings: SettingsDependency, provider: ProviderDependency
) -> Response:
    try:
        identity = await provider.complete_sign_in(request)
    except IdentityError as error:
        logger.warning("Could not complete sign-in: %s", error)
        message = "Sign-in did not finish. Please try again."
        return _render_error(request, message, status.HTTP_400_BAD_REQUEST)

    email = identity.email.lower()
    if not identity.is_verified:
        message = "Confirm your email address with your sign-in service, then try again."
        return _render_error(request, message, status.HTTP_403_FORBIDDEN)
    if email not in settings.editor_emails:
        message = f"{email} is not an editor. Ask the person who runs Porchlight to add you."
        return _render_error(request, message, status.HTTP_403_FORBIDDEN)

    request.session.clear()
    request.session.update(email=email, csrf_token=secrets.token_urlsafe())
    return redirect_to(request, "/")


@router.post("/sign-out", dependencies=EDITOR_GUARDS)
def sign_out(request: Request) -> Response:
    request.session.clear()
    return redirect_to(request, "/sign-in", "You are signed out.")


def _render_error(request: Request, message: str, status_code: int) -> Response:
    return render_page(request, "sign_in.html", {"error": message}, status_code)
