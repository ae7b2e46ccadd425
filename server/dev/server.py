"""Runs the API and the console in one process."""

import secrets
import signal
import socket
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import psutil
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from pydantic import HttpUrl, SecretStr

from dev.database import DatabaseSetupError, create_database
from dev.sample_data import load_sample_data
from dev.sign_in import EDITOR_EMAIL, StandInIdentityProvider
from porchlight.admin.console import create_console
from porchlight.admin.settings import LOOPBACK_HOSTS, ConsoleSettings
from porchlight.api import create_api
from porchlight.database import begin_session, open_batch_engine
from porchlight.migrations import apply_migrations
from porchlight.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 2


class DevelopmentSettings(Settings):
    api_port: int = 8000
    console_port: int = 8001
    # An edit shows at the app's next refresh.
    cache_ttl_seconds: float = 0


def run_development_server() -> None:
    settings = DevelopmentSettings()
    # A phone reaches the API over the LAN.
    api_socket = bind_socket("0.0.0.0", settings.api_port, "API_PORT")
    # Anyone who can reach the console can sign in, so it listens on loopback only.
    console_socket = bind_socket("127.0.0.1", settings.console_port, "CONSOLE_PORT")
    prepare_database(settings)

    api = create_api(settings)
    api.add_middleware(CORSMiddleware, allow_origins=["*"], allow_headers=["*"])

    print(f"API:     http://127.0.0.1:{settings.api_port}/alerts?region=GB")
    for address in list_lan_addresses():
        print(f"         http://{address}:{settings.api_port} from a phone")
    print(f"Console: http://127.0.0.1:{settings.console_port}", flush=True)
    serve_until_signal({api_socket: api, console_socket: create_development_console(settings)})


def create_development_console(settings: DevelopmentSettings) -> FastAPI:
    console_settings = ConsoleSettings(
        console_url=HttpUrl(f"http://127.0.0.1:{settings.console_port}"),
        session_secret=SecretStr(secrets.token_urlsafe()),
        editor_emails=(EDITOR_EMAIL,),
    )
    console = create_console(console_settings, StandInIdentityProvider())
    console.add_middleware(TrustedHostMiddleware, allowed_hosts=LOOPBACK_HOSTS)
    return console


def list_lan_addresses() -> list[str]:
    return [
        entry.address
        for entries in psutil.net_if_addrs().values()
        for entry in entries
        if entry.family == socket.AF_INET and not entry.address.startswith("127.")
    ]


def bind_socket(host: str, port: int, variable_name: str) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on port {port}: {error.strerror}. Set {variable_name} to another.")


def prepare_database(settings: Settings) -> None:
    try:
        create_database(settings.database_url)
    except DatabaseSetupError as error:
        sys.exit(str(error))
    apply_migrations(settings.database_url)
    with open_batch_engine(settings.database_url) as engine, begin_session(engine) as session:
        load_sample_data(session, settings.asset_directory, datetime.now(UTC))


def serve_until_signal(apps: dict[socket.socket, FastAPI]) -> None:
    """Serve each application on its socket until SIGINT or SIGTERM."""
    servers = {
        listener: uvicorn.Server(
            uvicorn.Config(
                app,
                access_log=False,
                log_level="warning",
                timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
            )
        )
        for listener, app in apps.items()
    }

    def stop_servers(*_signal_arguments: object) -> None:
        for server in servers.values():
            server.should_exit = True

    # Uvicorn installs no signal handlers outside the main thread, so these stop every server.
    signal.signal(signal.SIGINT, stop_servers)
    signal.signal(signal.SIGTERM, stop_servers)
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(server.run, [listener]) for listener, server in servers.items()]
        for future in futures:
            future.result()
