"""What the subscriber and panel imports report about doors."""

from typing import Annotated

import typer
from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kalitka.accounts.models import Account, Address
from kalitka.backoffice.imports.job import ImportJob, InvalidFileError
from kalitka.backoffice.provisioning.doors import DoorChanges
from kalitka.billing.subscriptions import ServiceCode, has_service
from kalitka.intercoms.models import Intercom

MAX_EXAMPLE_COUNT = 5

AllowUnlinkOption = Annotated[
    bool, typer.Option("--allow-unlink", help="Let the file take doors, with their events, away from contracts.")
]


def record_door_changes(job: ImportJob, changes: DoorChanges, *, allow_unlink: bool) -> None:
    for door in changes.unlinked:
        description = f"dial_number={door.dial_number} of panel_id={door.panel_id} from its contract"
        # One misspelled street would otherwise lock a building's residents out and delete their events.
        if not allow_unlink:
            raise InvalidFileError(
                f"nothing was imported: the file would unlink {description} and delete its events; "
                "list all such doors with --dry-run --allow-unlink, and confirm with --allow-unlink"
            )
        job.warnings.append(f"unlinked {description}")
    job.counts["doors linked"] += changes.linked_count
    job.counts["doors unlinked"] += len(changes.unlinked)


async def warn_about_contracts_without_door(session: AsyncSession, job: ImportJob) -> None:
    has_door = exists().where(Address.account_id == Account.id, Intercom.address_id == Address.id)
    result = await session.execute(
        select(Account.contract_no, func.count().over().label("total_count"))
        .where(Account.closed_at.is_(None), has_service(Account.id, ServiceCode.INTERCOM), ~has_door)
        .order_by(Account.contract_no)
        .limit(MAX_EXAMPLE_COUNT)
    )
    if rows := result.all():
        job.warnings.append(
            f"contracts with the intercom service but no door: {rows[0].total_count}, such as "
            f"{', '.join(row.contract_no for row in rows)}; no panel lists the flat, or another contract has its doors"
        )
