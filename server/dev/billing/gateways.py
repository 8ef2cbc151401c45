from dev.environment import DevEnvironment
from kalitka.gateways.mail import MailGateway


def create_dev_mail_gateway(environment: DevEnvironment) -> MailGateway | None:
    return None
