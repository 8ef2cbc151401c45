from kalitka.archive.window import get_archive_start
from kalitka.billing.subscriptions import ServiceCode
from kalitka.intercoms.access import list_user_intercoms
from kalitka.intercoms.models import Intercom
from kalitka.media.models import CameraStatus
from kalitka.support.bot.inquiry import Answer, Inquiry
from kalitka.support.chat.models import ChatLink


async def list_account_intercoms(inquiry: Inquiry) -> list[Intercom]:
    intercoms = await list_user_intercoms(inquiry.session, inquiry.membership.user_id)
    return [intercom for intercom in intercoms if intercom.address.account_id == inquiry.account.id]


async def explain_missing_intercom(inquiry: Inquiry) -> Answer:
    if await inquiry.has_service(ServiceCode.INTERCOM):
        return Answer(inquiry.translate_text("intercom.no_doors"))
    return Answer(inquiry.translate_text("intercom.no_service"), ChatLink.SERVICES)


async def diagnose_calls(inquiry: Inquiry) -> Answer:
    intercoms = await list_account_intercoms(inquiry)
    if not intercoms:
        return await explain_missing_intercom(inquiry)
    if not inquiry.device.notify_calls:
        return Answer(inquiry.translate_text("intercom.calls_muted"), ChatLink.NOTIFICATION_SETTINGS)
    if offline_names := [item.panel.name for item in intercoms if item.panel.camera.status is CameraStatus.OFFLINE]:
        return Answer(inquiry.translate_text("intercom.panel_offline", names=", ".join(offline_names)), ChatLink.DOORS)
    return Answer(inquiry.translate_text("intercom.check_phone"), ChatLink.CALL_CHECK)


async def explain_opening(inquiry: Inquiry) -> Answer:
    if not await list_account_intercoms(inquiry):
        return await explain_missing_intercom(inquiry)
    return Answer(inquiry.translate_text("intercom.open_door"), ChatLink.DOORS)


async def describe_archive(inquiry: Inquiry) -> Answer:
    intercoms = await list_account_intercoms(inquiry)
    if not intercoms:
        return await explain_missing_intercom(inquiry)
    for intercom in intercoms:
        if intercom.panel.camera.archive_days:
            archive_start = get_archive_start(intercom, inquiry.now)
            text = inquiry.translate_text("intercom.archive", name=intercom.panel.name, time=archive_start)
            return Answer(text, ChatLink.ARCHIVE, intercom.id)
    return Answer(inquiry.translate_text("intercom.no_archive"), ChatLink.DOORS)
