from typing import Protocol


class MailGateway(Protocol): ...


def create_mail_gateway() -> MailGateway | None:
    return None
