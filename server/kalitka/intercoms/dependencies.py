from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kalitka.auth.dependencies import CurrentResident
from kalitka.context import DbSession
from kalitka.intercoms.access import get_user_intercom
from kalitka.intercoms.models import Intercom


async def get_owned_intercom(intercom_id: UUID, resident: CurrentResident, session: DbSession) -> Intercom:
    return await get_user_intercom(session, resident.user.id, intercom_id)


OwnedIntercom = Annotated[Intercom, Depends(get_owned_intercom)]
