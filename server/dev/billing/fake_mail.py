from kalitka.gateways.mail import Mail


class FakeMailGateway:
    def __init__(self) -> None:
        self.messages: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.messages.append(mail)
