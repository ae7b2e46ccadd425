"""The `python -m porchlight` commands.

A command imports its large dependencies (Alembic, Celery, FastAPI, the feed parser) itself,
because importing them all would add more than a second to every other command.
"""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy.exc import DBAPIError

from porchlight.admin.settings import OidcSettings
from porchlight.alerts.importer import import_alerts, read_alerts_file
from porchlight.database import begin_session, open_batch_engine
from porchlight.feeds.settings import BuildSettings, WorkerSettings
from porchlight.feeds.sources import read_sources
from porchlight.guides.files import read_guide_directory
from porchlight.guides.service import publish_guides
from porchlight.input_files import InputError
from porchlight.settings import DEFAULT_SOURCES_FILE, Settings

app = typer.Typer(
    help="Porchlight's server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
alerts_app = typer.Typer(help="Import, build and preview alerts.", no_args_is_help=True)
guides_app = typer.Typer(help="Publish guide updates.", no_args_is_help=True)
app.add_typer(alerts_app, name="alerts")
app.add_typer(guides_app, name="guides")


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    from porchlight.migrations import apply_migrations

    apply_migrations(Settings().database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the public API, with no access log."""
    Settings()  # Reports an invalid setting once, before any worker process starts.
    uvicorn.run(
        "porchlight.api:create_api",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        # Uvicorn logs the client address of a WebSocket handshake even without an access log.
        ws="none",
    )


@app.command("console")
def serve_console(host: str = "127.0.0.1", port: int = 8001) -> None:
    """Serve the editors' console."""
    from porchlight.admin.console import create_console
    from porchlight.admin.identity import OidcProvider

    settings = OidcSettings()
    console = create_console(settings, OidcProvider(settings))
    uvicorn.run(console, host=host, port=port, access_log=False, ws="none")


@app.command("worker")
def start_worker() -> None:
    """Build alerts now and every hour, through REDIS_URL."""
    from porchlight.worker import run_worker

    settings = WorkerSettings()
    read_sources(settings.sources_file)  # Reports an invalid file now, and not in every build.
    run_worker(settings)


@alerts_app.command("import")
def import_alerts_file(file: Path) -> None:
    """Validate a JSON file of alerts and upsert it in one transaction."""
    settings = Settings()
    alerts = read_alerts_file(file)
    with open_batch_engine(settings.database_url) as engine, begin_session(engine) as session:
        result = import_alerts(session, alerts, datetime.now(UTC))
    typer.echo(
        f"Alerts: {result.created_count} created, {result.updated_count} updated, "
        f"{result.withdrawn_count} left withdrawn."
    )


@alerts_app.command("build")
def run_alerts_build() -> None:
    """Fetch every enabled source and expire old alerts. Exits with 1 if a source failed."""
    from porchlight.feeds.build import build_alerts

    result = build_alerts(BuildSettings(), datetime.now(UTC))
    for source in result.sources:
        outcome = f"failed. {source.error}" if source.error else f"{source.new_item_count} new"
        typer.echo(f"{source.source_id}: {outcome}")
    typer.echo(f"Alerts expired: {result.expired_count}")
    if any(source.error for source in result.sources):
        raise typer.Exit(1)


@alerts_app.command("preview")
def preview_feed_file(
    file: Path,
    time_zone: Annotated[
        ZoneInfo | None,
        typer.Option(
            parser=lambda name: TypeAdapter(ZoneInfo).validate_python(name),
            metavar="IANA_NAME",
            help="For dates without an offset. Default: the matching source's zone, or UTC.",
        ),
    ] = None,
    sources_file: Annotated[Path, typer.Option(envvar="SOURCES_FILE")] = DEFAULT_SOURCES_FILE,
) -> None:
    """Print the items of a saved RSS or Atom feed as JSON. Needs no database."""
    from porchlight.feeds.preview import preview_feed

    typer.echo(to_json(preview_feed(file, read_sources(sources_file), time_zone), indent=2))


@guides_app.command("publish")
def publish_guide_directory(directory: Path) -> None:
    """Validate every guide file in DIRECTORY, and publish all of them or none."""
    settings = Settings()
    guides = read_guide_directory(directory, settings.asset_directory)
    with open_batch_engine(settings.database_url) as engine, begin_session(engine) as session:
        changed_ids = publish_guides(session, guides)
    typer.echo(f"Guides: {len(changed_ids)} published, {len(guides) - len(changed_ids)} unchanged.")
    for guide_id in changed_ids:
        typer.echo(f"  {guide_id}")


def describe_settings_error(error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        variable_name = str(detail["loc"][0]).upper() if detail["loc"] else "Settings"
        lines.append(f"{variable_name}: {detail['msg']}")
    return "\n".join([*lines, "Set these environment variables and run the command again."])


@contextmanager
def exit_on_operator_error() -> Iterator[None]:
    """Replace the traceback of an error that an operator can fix with a message."""
    try:
        yield
    except InputError as error:
        sys.exit(str(error))
    except ValidationError as error:
        # Errors in files are InputErrors by now, so this one comes from a settings class.
        sys.exit(describe_settings_error(error))
    except DBAPIError as error:
        sys.exit(
            f"Database error {error.orig}. Check that MySQL is running at DATABASE_URL "
            "and that `python -m porchlight migrate` has been run."
        )


def main() -> None:
    with exit_on_operator_error():
        app()
