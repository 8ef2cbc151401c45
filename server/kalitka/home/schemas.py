from kalitka.accounts.schemas import AccountResponse, AddressResponse
from kalitka.intercoms.schemas import IntercomEventResponse, IntercomResponse
from kalitka.internet.schemas import InternetStateResponse, NetworkSummary
from kalitka.schemas import ApiModel
from kalitka.sockets.schemas import SocketSummary


class HomeResponse(ApiModel):
    """A summary of the selected account. Without a contract, every field has its default."""

    account: AccountResponse | None = None
    addresses: list[AddressResponse] = []
    intercoms: list[IntercomResponse] = []
    recent_events: list[IntercomEventResponse] = []
    network: NetworkSummary | None = None
    internet: InternetStateResponse | None = None
    sockets: SocketSummary | None = None
    payments_enabled: bool = False
    parking_enabled: bool = False
