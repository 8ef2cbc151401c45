from collections.abc import Callable

from kalitka.backoffice.imports.command import DryRunOption, EncodingOption, FileArgument, run_import_command
from kalitka.backoffice.imports.job import Importer
from kalitka.city import cameras, parking, tv, wifi
from kalitka.city.hls_probes import run_requested_probes
from kalitka.city.imports.cameras import import_cameras
from kalitka.city.imports.channels import import_channels
from kalitka.city.imports.hotspots import import_hotspots
from kalitka.city.imports.zones import import_zones
from kalitka.feature import Feature

IMPORTERS: dict[str, Importer] = {
    "channels": import_channels,
    "cameras": import_cameras,
    "hotspots": import_hotspots,
    "zones": import_zones,
}


def create_import_command(name: str, importer: Importer) -> Callable[..., None]:
    def import_file(file: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = None) -> None:
        run_import_command(name, importer, file, dry_run=dry_run, encoding=encoding)

    import_file.__doc__ = importer.__doc__
    return import_file


city_feature = Feature(
    routers=[tv.router, cameras.router, wifi.router, parking.router],
    operator_routers=[wifi.operator_router, parking.operator_router],
    public_routers=[cameras.signed_router],
    leader_tasks=[run_requested_probes],
    import_commands={name: create_import_command(name, importer) for name, importer in IMPORTERS.items()},
)
