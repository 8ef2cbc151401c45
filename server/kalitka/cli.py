"""The `kalitka` command."""

import json

import typer

from kalitka.app import create_app
from kalitka.clock import SystemClock
from kalitka.commands import check_database, load_settings, serve_app
from kalitka.config import ApiSettings, DatabaseSettings, MediaSettings
from kalitka.database import migrate_database
from kalitka.features import FEATURES
from kalitka.gateways.registry import create_gateways
from kalitka.media.app import create_media_app
from kalitka.openapi import build_openapi_document

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
import_cli = typer.Typer(no_args_is_help=True, help="Load a file into the database.")
cli.add_typer(import_cli, name="import")


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and /ws."""
    settings, gateways = load_settings(ApiSettings), create_gateways()
    check_database(settings.database_url)
    serve_app(create_app(settings, gateways, SystemClock()), host, port)


@cli.command("media")
def run_media_node(host: str = "127.0.0.1", port: int = 8001) -> None:
    """Serve the calls, live video and archive of the panels assigned to this node."""
    settings = load_settings(MediaSettings)
    check_database(settings.database_url)
    serve_app(create_media_app(settings, SystemClock()), host, port)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this release."""
    database_url = load_settings(DatabaseSettings).database_url
    check_database(database_url, allow_pending_migrations=True)
    migrate_database(database_url)


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2, sort_keys=True))


for feature in FEATURES:
    for name, command in feature.commands.items():
        cli.command(name)(command)
    for name, command in feature.import_commands.items():
        import_cli.command(name)(command)
