from sqlalchemy import select

from kalitka.accounts.models import Membership, Role, User
from kalitka.pagination import PageRequest
from kalitka.support.bot.inquiry import Answer, Inquiry, format_bullet_list
from kalitka.support.chat.models import ChatLink
from kalitka.support.orders.models import ServiceOrder
from kalitka.support.orders.queries import list_open_orders, list_orders
from kalitka.support.wording import describe_order


async def describe_household(inquiry: Inquiry) -> Answer:
    names = await inquiry.session.scalars(
        select(User.name)
        .join(Membership)
        .where(Membership.account_id == inquiry.account.id)
        .order_by(Membership.created_at, User.name)
    )
    lines = format_bullet_list(name or inquiry.translate_text("household.unnamed") for name in names)
    key = "household.holder" if inquiry.membership.role is Role.HOLDER else "household.member"
    return Answer(inquiry.translate_text(key, lines=lines), ChatLink.HOUSEHOLD)


async def describe_orders(inquiry: Inquiry) -> Answer:
    if open_orders := await list_open_orders(inquiry.session, inquiry.account.id):
        lines = format_bullet_list(describe_order(order, inquiry.language) for order in open_orders)
        return Answer(inquiry.translate_text("orders.open", lines=lines), ChatLink.ORDERS)
    orders = await list_orders(inquiry.session, PageRequest(limit=1), ServiceOrder.account_id == inquiry.account.id)
    if not orders:
        return Answer(inquiry.translate_text("orders.none"), ChatLink.NEW_ORDER)
    lines = format_bullet_list([describe_order(orders[0], inquiry.language)])
    return Answer(inquiry.translate_text("orders.latest", lines=lines), ChatLink.ORDERS)


async def explain_ordering(inquiry: Inquiry) -> Answer:
    return Answer(inquiry.translate_text("orders.how_to_order"), ChatLink.NEW_ORDER)
