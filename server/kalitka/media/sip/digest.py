"""Digest authentication of panels (RFC 2617), with MD5 because panels support nothing else."""

import hashlib
import hmac
import secrets
import time
from collections.abc import Mapping

SIP_REALM = "kalitka"
NONCE_LIFETIME_SECONDS = 300


def hash_fields(*fields: str) -> str:
    return hashlib.md5(":".join(fields).encode()).hexdigest()


def hash_sip_password(username: str, password: str) -> str:
    """Return HA1, the only form in which the password is stored."""
    return hash_fields(username, SIP_REALM, password)


def compute_digest_response(password_hash: str, method: str, credentials: Mapping[str, str]) -> str:
    field_names = ("nonce", "nc", "cnonce", "qop") if "qop" in credentials else ("nonce",)
    request_hash = hash_fields(method, credentials.get("uri", ""))
    return hash_fields(password_hash, *(credentials.get(name, "") for name in field_names), request_hash)


def is_digest_correct(password_hash: str, method: str, credentials: Mapping[str, str]) -> bool:
    expected = compute_digest_response(password_hash, method, credentials)
    return hmac.compare_digest(expected.encode(), credentials.get("response", "").encode())


class NonceIssuer:
    """Signs nonces, so that an unauthenticated request stores nothing here."""

    def __init__(self) -> None:
        self._key = secrets.token_bytes(32)
        self._expiry_by_used_response: dict[str, float] = {}

    def create_challenge(self, host: str, *, is_stale: bool = False) -> str:
        payload = f"{int(time.monotonic()) + NONCE_LIFETIME_SECONDS}-{secrets.token_hex(4)}"
        nonce = f"{payload}-{self._sign_payload(payload, host)}"
        challenge = f'Digest realm="{SIP_REALM}", nonce="{nonce}", algorithm=MD5, qop="auth"'
        return f"{challenge}, stale=true" if is_stale else challenge

    def is_nonce_valid(self, nonce: str, host: str) -> bool:
        payload, _, signature = nonce.rpartition("-")
        is_signed = hmac.compare_digest(signature.encode(), self._sign_payload(payload, host).encode())
        return is_signed and int(payload.partition("-")[0]) > time.monotonic()

    def consume_response(self, response: str) -> bool:
        """Return False if this correct digest has been used before."""
        now = time.monotonic()
        used = self._expiry_by_used_response
        # Entries are in order of expiry.
        while used and next(iter(used.values())) < now:
            del used[next(iter(used))]
        if response in used:
            return False
        used[response] = now + NONCE_LIFETIME_SECONDS
        return True

    def _sign_payload(self, payload: str, host: str) -> str:
        return hmac.new(self._key, f"{payload}-{host}".encode(), "sha256").hexdigest()[:24]
