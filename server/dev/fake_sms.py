from kalitka.schemas import ApiModel


class SentSms(ApiModel):
    phone: str
    text: str


class FakeSmsGateway:
    def __init__(self) -> None:
        self.messages: list[SentSms] = []

    async def send_sms(self, phone: str, text: str) -> None:
        self.messages.append(SentSms(phone=phone, text=text))
