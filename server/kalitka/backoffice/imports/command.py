"""The arguments, progress bar and output that all `kalitka import` commands share."""

import gc
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.audit import audit_command
from kalitka.backoffice.imports.job import Importer, ImportJob, ImportSummary, run_importer
from kalitka.backoffice.imports.text import read_text_file
from kalitka.commands import run_in_session

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, readable=True, metavar="FILE")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Check the file and print the summary without saving.")]
EncodingOption = Annotated[str | None, typer.Option(help="Needed for a file that is not Unicode or Windows-1251.")]


def run_import_command(
    name: str, importer: Importer, path: Path, *, dry_run: bool, encoding: str | None = None
) -> None:
    """Run `kalitka import NAME` in one transaction, and print its summary or exit with its errors."""

    async def import_file(session: AsyncSession) -> ImportSummary:
        text = read_text_file(path, encoding)
        console = Console(stderr=True)
        with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
            task_id = progress.add_task(f"Importing {name}", total=1)
            job = ImportJob(text, lambda fraction: progress.update(task_id, completed=fraction))
            summary = await run_importer(session, importer, job)
        if not dry_run:
            audit_command(session, f"import {name} {path.name}")
            await session.commit()
        return summary

    # Otherwise each of a large import's many full collections walks every object of every loaded module.
    gc.freeze()
    summary = run_in_session(import_file)
    for warning in summary.warnings:
        typer.echo(f"warning: {warning}", err=True)
    for label, count in summary.counts.items():
        typer.echo(f"{label}: {count}")
    typer.echo("Dry run: nothing was saved." if dry_run else "Saved.")
