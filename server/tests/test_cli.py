import httpx2
import pytest

from dev.processes import find_free_port, start_module, wait_for_api


def test_missing_database_url_is_named(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "DATABASE_URL: Field required" in run_command("serve").output


@pytest.mark.parametrize("url", ["sqlite:///porchlight.db", "mysql://root@database.invalid"])
def test_unusable_database_url_is_named(run_command, monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    assert run_command("migrate").output.startswith("DATABASE_URL: ")


def test_database_error_gives_advice_and_hides_the_password(
    run_command, monkeypatch, unavailable_database_url
):
    monkeypatch.setenv("DATABASE_URL", str(unavailable_database_url))

    output = run_command("migrate").output

    assert "Check that MySQL is running" in output
    assert "secret-password" not in output


@pytest.mark.parametrize(
    "variable_name",
    ["OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET", "EDITOR_EMAILS", "SESSION_SECRET"],
)
def test_console_refuses_to_start_without_sign_in_settings(run_command, variable_name):
    result = run_command("console")

    assert result.exit_code == 1
    assert f"{variable_name}: Field required" in result.output


def test_console_refuses_a_public_http_address(run_command, monkeypatch):
    monkeypatch.setenv("CONSOLE_URL", "http://console.example")

    assert "CONSOLE_URL: Value error, the URL must use https" in run_command("console").output


def test_partial_mail_settings_are_refused(run_command, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")

    assert "must be set together" in run_command("alerts", "build").output


@pytest.mark.usefixtures("command_environment")
def test_served_api_logs_no_requests(capfd):
    port = find_free_port()
    with start_module("porchlight", "serve", f"--port={port}"):
        wait_for_api(f"http://127.0.0.1:{port}")
        httpx2.get(f"http://127.0.0.1:{port}/alerts?region=GB").raise_for_status()

    log = "".join(capfd.readouterr())
    assert "Application startup complete" in log
    assert "GET" not in log
