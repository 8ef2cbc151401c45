from dev.billing.fake_mail import FakeMailGateway
from dev.environment import DevEnvironment
from kalitka.gateways.mail import MailGateway


def create_dev_mail_gateway(_environment: DevEnvironment) -> MailGateway:
    return FakeMailGateway()
