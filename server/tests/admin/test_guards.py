import re

import pytest

from tests.admin.support import ConsoleClient

PUBLIC_PATHS = {"/sign-in", "/sign-in/start", "/sign-in/callback"}


def list_protected_routes(client):
    """Return (method, path) for every route but sign-in, so that new routes are covered too."""
    return [
        (method.upper(), re.sub(r"\{\w+\}", "example", path))
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    ]


def test_every_route_sends_a_visitor_to_sign_in(visitor):
    routes = list_protected_routes(visitor)

    final_paths = {route: visitor.request(*route).url.path for route in routes}

    assert ("POST", "/media") in routes
    assert final_paths == dict.fromkeys(routes, "/sign-in")


@pytest.mark.parametrize("form", [{}, {"csrf_token": "incorrect-é"}])
def test_every_post_route_requires_the_csrf_token(editor, form):
    paths = [path for method, path in list_protected_routes(editor) if method == "POST"]

    status_codes = {path: editor.post(path, data=form).status_code for path in paths}

    assert "/alerts/example/edit" in paths
    assert status_codes == dict.fromkeys(paths, 403)


def test_sign_out_ends_the_session(editor):
    editor.submit_form("/sign-out")

    assert not editor.is_signed_in()


@pytest.mark.parametrize(
    ("editor_email", "expected_result"), [("editor@example.com", True), ("new@example.com", False)]
)
def test_session_lasts_only_while_its_address_is_allowed(
    editor, console_settings, editor_email, expected_result
):
    new_settings = console_settings.model_copy(update={"editor_emails": (editor_email,)})
    with ConsoleClient(new_settings) as restarted_console:
        restarted_console.cookies = editor.cookies

        assert restarted_console.is_signed_in() is expected_result


def test_pages_allow_only_their_own_scripts(editor):
    assert "default-src 'self'" in editor.get("/").headers["content-security-policy"]
