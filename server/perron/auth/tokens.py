"""Signed access and refresh tokens."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from pydantic import BaseModel

from perron.auth.schemas import TokenPair
from perron.context import AppContext
from perron.core.errors import UnauthorizedError
from perron.core.hashing import compute_keyed_hash
from perron.models.user import User
from perron.models.user_session import UserSession

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


class TokenClaims(BaseModel):
    sub: UUID
    exp: float
    session_id: UUID
    generation: int


def _derive_signing_key(context: AppContext, kind: TokenKind) -> jwt.Key:
    """Each kind has its own key, so a refresh token is never valid as an access token."""
    secret = compute_keyed_hash(context.settings.secret_key, "token-signing-key", kind)
    return jwt.Key.load(secret, ALGORITHM)


def issue_tokens(context: AppContext, user: User, user_session: UserSession) -> TokenPair:
    def encode_token(kind: TokenKind, lifetime: timedelta) -> str:
        claims = TokenClaims(
            sub=user.auth_id,
            exp=(context.clock.get_time() + lifetime).timestamp(),
            session_id=user_session.id,
            generation=user_session.token_generation,
        )
        key = _derive_signing_key(context, kind)
        return jwt.encode(claims.model_dump(mode="json"), key, ALGORITHM)

    settings = context.settings
    return TokenPair(
        access_token=encode_token(
            TokenKind.ACCESS, timedelta(seconds=settings.access_token_lifetime_seconds)
        ),
        refresh_token=encode_token(
            TokenKind.REFRESH, timedelta(days=settings.refresh_token_lifetime_days)
        ),
    )


def decode_token(context: AppContext, token: str, kind: TokenKind) -> TokenClaims:
    try:
        # PyJWT would compare `exp` with the system clock instead of the context's.
        payload = jwt.decode(
            token, _derive_signing_key(context, kind), [ALGORITHM], {"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is not valid") from error
    claims = TokenClaims.model_validate(payload)
    if claims.exp <= context.clock.get_time().timestamp():
        raise UnauthorizedError(f"The {kind} token has expired")
    return claims
