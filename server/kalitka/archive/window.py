from datetime import datetime, timedelta

from kalitka.errors import AppError
from kalitka.intercoms.models import Intercom


class OutsideArchiveError(AppError):
    status_code = 422
    code = "outside_archive"


class NoFootageError(AppError):
    status_code = 404
    code = "no_footage"


def get_archive_start(intercom: Intercom, now: datetime) -> datetime:
    """Return the earliest time that the flat may watch, which is never before its contract began."""
    return max(now - timedelta(days=intercom.panel.camera.archive_days), intercom.address.account.started_at)
