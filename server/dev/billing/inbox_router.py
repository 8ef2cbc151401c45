from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from dev.billing.fake_mail import FakeMailGateway
from kalitka.errors import NotFoundError
from kalitka.gateways.mail import Mail
from kalitka.schemas import ApiModel

inbox_router = APIRouter()


class SentAttachment(ApiModel):
    file_name: str
    path: str


class SentMail(ApiModel):
    recipient: str
    subject: str
    text: str
    attachments: list[SentAttachment]


async def get_sent_messages(request: Request) -> list[Mail]:
    gateway: FakeMailGateway = request.app.state.context.gateways.mail
    return gateway.messages


SentMessages = Annotated[list[Mail], Depends(get_sent_messages)]


@inbox_router.get("/mail")
async def list_mail(messages: SentMessages, recipient: str | None = None) -> list[SentMail]:
    """List sent mail, newest last."""
    return [
        SentMail(
            recipient=mail.recipient,
            subject=mail.subject,
            text=mail.text,
            attachments=[
                SentAttachment(file_name=attachment.file_name, path=f"/dev/mail/{mail_index}/{attachment_index}")
                for attachment_index, attachment in enumerate(mail.attachments)
            ],
        )
        for mail_index, mail in enumerate(messages)
        if recipient in (None, mail.recipient)
    ]


@inbox_router.get("/mail/{mail_index}/{attachment_index}")
async def get_attachment(mail_index: int, attachment_index: int, messages: SentMessages) -> Response:
    try:
        return Response(messages[mail_index].attachments[attachment_index].content, media_type="application/pdf")
    except IndexError as error:
        raise NotFoundError(f"mail_index={mail_index} has no attachment_index={attachment_index}") from error
