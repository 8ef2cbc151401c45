"""`kalitka import panels`: one row for each building that a panel serves."""

from collections import defaultdict
from collections.abc import Sequence
from functools import partial

from pydantic import field_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.backoffice.imports.command import DryRunOption, EncodingOption, FileArgument, run_import_command
from kalitka.backoffice.imports.job import ImportJob
from kalitka.backoffice.imports.table import read_table
from kalitka.backoffice.provisioning import panels
from kalitka.backoffice.provisioning.city_columns import BuildingRow, CityResolver
from kalitka.backoffice.provisioning.door_summary import (
    AllowUnlinkOption,
    record_door_changes,
    warn_about_contracts_without_door,
)
from kalitka.backoffice.provisioning.fields import BaseUrl, Identifier
from kalitka.backoffice.provisioning.schemas import PanelBuildingRequest, SavePanelRequest
from kalitka.clock import Clock, SystemClock
from kalitka.errors import ValidationFailedError
from kalitka.intercoms.models import Panel
from kalitka.media.models import MediaNode


class PanelRow(BuildingRow, PanelBuildingRequest, SavePanelRequest):
    column_titles = {
        **BuildingRow.column_titles,
        "panel_id": ["id", "панель"],
        "name": ["название"],
        "vendor": ["производитель"],
        "flats": ["квартиры"],
    }
    secret_columns = frozenset({"rtsp_url", "relay_url", "relay_password", "sip_password"})

    panel_id: Identifier
    media_url: BaseUrl | None = None

    @field_validator("vendor", "relay_auth", mode="before")
    @classmethod
    def convert_to_lowercase(cls, text: str) -> str:
        return text.lower()


def run_panel_import(
    file: FileArgument,
    dry_run: DryRunOption = False,
    allow_unlink: AllowUnlinkOption = False,
    encoding: EncodingOption = None,
) -> None:
    """Create and update door panels, with their cameras, flats and media nodes, from a CSV file."""
    importer = partial(import_panels, clock=SystemClock(), allow_unlink=allow_unlink)
    run_import_command("panels", importer, file, dry_run=dry_run, encoding=encoding)


async def import_panels(session: AsyncSession, job: ImportJob, *, clock: Clock, allow_unlink: bool = False) -> None:
    rows = list(read_table(job, PanelRow))
    # An invalid row may be the one that defines a city or a media node for the rows below it.
    job.raise_errors()
    await save_media_nodes(session, job, rows)
    cities = CityResolver(session, job, clock)
    first_rows: dict[str, PanelRow] = {}
    flats_by_panel: defaultdict[str, list[panels.DialledFlat]] = defaultdict(list)
    for row in rows:
        check_repeated_settings(job, first_rows.setdefault(row.panel_id, row), row)
        if city := await cities.find_city(row):
            flats_by_panel[row.panel_id] += panels.list_building_flats(row, city)
            check_distinct_flats(job, row, flats_by_panel[row.panel_id])
    job.raise_errors()

    stored_ids = set(await session.scalars(select(Panel.id)))
    job.counts["panels created"] = len(first_rows.keys() - stored_ids)
    job.counts["panels updated"] = len(first_rows.keys() & stored_ids)
    for saved_count, (panel_id, row) in enumerate(first_rows.items(), start=1):
        await panels.save_panel(session, panel_id, row)
        changes = await panels.replace_panel_flats(session, panel_id, flats_by_panel[panel_id])
        record_door_changes(job, changes, allow_unlink=allow_unlink)
        job.report_progress(saved_count / len(first_rows))
    await warn_about_contracts_without_door(session, job)


async def save_media_nodes(session: AsyncSession, job: ImportJob, rows: Sequence[PanelRow]) -> None:
    stored_names = set(await session.scalars(select(MediaNode.name)))
    urls_by_name: dict[str, str] = {}
    for row in rows:
        if row.media_url and urls_by_name.setdefault(row.media_node, row.media_url) != row.media_url:
            job.add_cell_error(row.row_number, "media_url", row.media_url, "differs from an earlier row of this node")
        if row.media_node not in stored_names and row.media_node not in urls_by_name:
            job.add_cell_error(
                row.row_number, "media_node", row.media_node, "unknown node; give media_url to create it"
            )
    for name, url in urls_by_name.items():
        await panels.save_media_node(session, name, url)
        if name not in stored_names:
            job.counts["media nodes created"] += 1


def check_repeated_settings(job: ImportJob, first_row: PanelRow, row: PanelRow) -> None:
    for column in SavePanelRequest.model_fields:
        if getattr(row, column) != getattr(first_row, column):
            value = None if column in PanelRow.secret_columns else getattr(row, column)
            job.add_cell_error(row.row_number, column, value, f"differs from row {first_row.row_number} of this panel")


def check_distinct_flats(job: ImportJob, row: PanelRow, flats: Sequence[panels.DialledFlat]) -> None:
    try:
        panels.require_distinct_flats(row.panel_id, flats)
    except ValidationFailedError as error:
        job.add_cell_error(row.row_number, "flats", row.flats, str(error))
