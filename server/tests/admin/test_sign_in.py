"""Sign-in through Authlib, against an OpenID Connect provider on loopback."""

import pytest

from porchlight.admin.identity import OidcProvider
from porchlight.admin.settings import OidcSettings
from tests.admin.oidc_provider import CLIENT_ID, LoopbackProvider, generate_key
from tests.admin.support import ConsoleClient


@pytest.fixture
def oidc_provider(httpserver):
    return LoopbackProvider(httpserver)


@pytest.fixture
def console_client(console_settings, oidc_provider):
    settings = OidcSettings(
        **console_settings.model_dump(),
        oidc_issuer=oidc_provider.issuer,
        oidc_client_id=CLIENT_ID,
        oidc_client_secret="client-secret",
    )
    with ConsoleClient(settings, OidcProvider(settings)) as console_client:
        yield console_client


@pytest.fixture
def callback_url(console_client, oidc_provider):
    response = console_client.get("/sign-in/start", follow_redirects=False)
    return oidc_provider.approve_request(response.headers["location"])


def test_allowed_verified_address_signs_in(console_client, callback_url):
    console_client.get(callback_url)

    assert console_client.is_signed_in()


@pytest.mark.parametrize(
    "claims",
    [{"email_verified": False}, {"email_verified": "false"}, {"email": "outsider@example.com"}],
    ids=str,
)
def test_unverified_or_unlisted_address_is_refused(
    console_client, oidc_provider, callback_url, claims
):
    oidc_provider.userinfo.update(claims)

    assert console_client.get(callback_url).status_code == 403
    assert not console_client.is_signed_in()


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "other"},
        {"nonce": "other"},
        {"sub": "other"},
        {"exp": 1},
    ],
    ids=str,
)
def test_id_token_with_a_wrong_claim_is_refused(
    console_client, oidc_provider, callback_url, claims
):
    oidc_provider.id_token_claims.update(claims)

    assert console_client.get(callback_url).status_code == 400
    assert not console_client.is_signed_in()


def test_id_token_with_a_wrong_signature_is_refused(console_client, oidc_provider, callback_url):
    oidc_provider.signing_key = generate_key()

    assert console_client.get(callback_url).status_code == 400


def test_callback_for_another_browser_is_refused(console_client, callback_url):
    console_client.cookies.clear()

    assert console_client.get(callback_url).status_code == 400


def test_cancelled_sign_in_can_be_tried_again(console_client):
    assert (
        "Sign-in did not finish" in console_client.get("/sign-in/callback?error=access_denied").text
    )


def test_session_cookie_is_secure(console_client, callback_url):
    response = console_client.get(callback_url, follow_redirects=False)

    attributes = set(response.headers["set-cookie"].lower().split("; "))
    assert {"secure", "httponly", "samesite=lax"} <= attributes


def test_failing_provider_is_explained(console_client, httpserver):
    httpserver.clear_all_handlers()

    assert "sign-in service is not answering" in console_client.get("/sign-in/start").text
