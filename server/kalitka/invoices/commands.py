from typing import Annotated

import typer
from pydantic import ValidationError

from kalitka.backoffice.imports.command import DryRunOption, EncodingOption, FileArgument, run_import_command
from kalitka.clock import SystemClock
from kalitka.commands import exit_with_error
from kalitka.invoices.importer import RegistryImporter
from kalitka.invoices.models import SupplierKind
from kalitka.invoices.registry import DEFAULT_COLUMNS
from kalitka.invoices.schemas import RegistryOptions

HELP = {name: field.description for name, field in RegistryOptions.model_fields.items()}


def import_invoices(
    path: FileArgument,
    period: Annotated[str, typer.Option(help=HELP["period"])],
    as_of: Annotated[str, typer.Option(help=HELP["as_of"])],
    due_date: Annotated[str | None, typer.Option(help=HELP["due_date"])] = None,
    supplier: Annotated[str | None, typer.Option(help=HELP["supplier"])] = None,
    supplier_name: Annotated[str | None, typer.Option(help=HELP["supplier_name"])] = None,
    supplier_kind: Annotated[SupplierKind | None, typer.Option(help=HELP["supplier_kind"])] = None,
    columns: Annotated[str, typer.Option(help=HELP["columns"])] = DEFAULT_COLUMNS,
    encoding: EncodingOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Load one supplier's debt registry from the city settlement system."""
    values = {
        "period": period,
        "as_of": as_of,
        "due_date": due_date,
        "supplier": supplier,
        "supplier_name": supplier_name,
        "supplier_kind": supplier_kind,
        "columns": columns,
    }
    try:
        options = RegistryOptions.model_validate(values)
    except ValidationError as error:
        lines = [f"--{str(issue['loc'][0]).replace('_', '-')}: {issue['msg']}" for issue in error.errors()]
        exit_with_error("\n".join(lines))
    importer = RegistryImporter(options, SystemClock().now())
    run_import_command("invoices", importer, path, dry_run=dry_run, encoding=encoding)
