"""The addresses that the bank and the share sheet open without a session token."""

from datetime import timedelta
from uuid import UUID

from kalitka.context import AppContext
from kalitka.localization import Language
from kalitka.tokens import SignedToken

RECEIPT_URL_LIFETIME = timedelta(hours=1)


class ReceiptToken(SignedToken):
    audience = "receipt"

    payment_id: UUID
    # The link stops working when this user leaves the account.
    user_id: UUID
    language: Language


def build_public_url(context: AppContext, path: str) -> str:
    return context.settings.public_url.rstrip("/") + path


def build_callback_url(context: AppContext) -> str:
    return build_public_url(context, "/bank/callback")


def build_return_url(context: AppContext, payment_id: UUID) -> str:
    return build_public_url(context, f"/bank/return/{payment_id}")


def build_receipt_url(context: AppContext, token: ReceiptToken) -> str:
    signed_token = token.sign(context.settings.secret_key, context.clock.now() + RECEIPT_URL_LIFETIME)
    return build_public_url(context, f"/receipts/{signed_token}")
