from contextlib import suppress

import httpx

from dev.feature import DevContext, DevFeature
from dev.payments.bank_router import bank_router
from dev.payments.card_page_router import card_page_router
from dev.payments.seed import seed_invoices, seed_saved_card, seed_suppliers
from dev.payments.settlement_router import settlement_router
from dev.payments.simulators import get_simulators


async def send_bank_callbacks(context: DevContext) -> None:
    """Send the queued callbacks. One that gets no answer, or a server error, stays queued."""
    urls = get_simulators(context.environment).bank.unsent_callback_urls
    for url in list(urls):
        with suppress(httpx.TransportError):
            async with httpx.AsyncClient(trust_env=False) as client:
                if not (await client.get(url)).is_server_error:
                    urls.remove(url)


payments_dev_feature = DevFeature(
    seed_city=seed_suppliers,
    seed_flat=seed_invoices,
    seed_history=seed_saved_card,
    simulator_routers=[bank_router, card_page_router, settlement_router],
    background_tasks=[send_bank_callbacks],
)
