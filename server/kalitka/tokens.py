"""Signed tokens (JWT) and random secrets."""

import hashlib
from datetime import datetime
from typing import ClassVar, Self

import jwt
from pydantic import BaseModel, SecretStr

from kalitka.errors import UnauthenticatedError

ALGORITHM = "HS256"


class SignedToken(BaseModel):
    """The claims of a JWT. Each subclass has its own `audience`, so one kind never passes as another."""

    audience: ClassVar[str]

    def sign(self, secret_key: SecretStr, expires_at: datetime | None = None) -> str:
        claims = self.model_dump(mode="json") | {"aud": self.audience}
        if expires_at:
            claims["exp"] = expires_at
        return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)

    @classmethod
    def verify(cls, token: str, secret_key: SecretStr, now: datetime) -> Self:
        try:
            # PyJWT would compare `exp` with the system time, not with the injected clock.
            claims = jwt.decode(
                token, load_signing_key(secret_key), [ALGORITHM], {"verify_exp": False}, audience=cls.audience
            )
        except jwt.InvalidTokenError as error:
            raise UnauthenticatedError(f"{cls.audience} token is invalid") from error
        if "exp" in claims and claims["exp"] <= now.timestamp():
            raise UnauthenticatedError(f"{cls.audience} token has expired")
        return cls.model_validate(claims)


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def hash_random_token(token: str) -> str:
    """Hash a token from `secrets` for lookup. Its entropy makes a salt and a slow hash unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()
