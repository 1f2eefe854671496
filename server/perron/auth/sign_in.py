"""Sign-in by emailed code."""

import hmac
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from perron.auth.emails import build_sign_in_email
from perron.auth.errors import SignInCodeExpiredError, SignInCodeInvalidError
from perron.auth.members import activate_invitations
from perron.auth.profile import build_profile
from perron.auth.schemas import SignInCodeRequest, SignInResult, SignInVerification
from perron.auth.sessions import start_session
from perron.auth.tokens import issue_tokens
from perron.auth.user_authentication import load_session_caller
from perron.context import AppContext, Transaction
from perron.core.errors import RateLimitedError
from perron.core.hashing import compute_keyed_hash, generate_six_digit_code
from perron.models.sign_in_challenge import SignInChallenge
from perron.models.user import User

FAILURE_WINDOW = timedelta(days=1)


def _hash_code(context: AppContext, email: str, code: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "sign-in-code", email, code)


async def send_sign_in_code(
    context: AppContext, request: SignInCodeRequest, client_address: str
) -> None:
    """Email a new code to any address, so that neither response nor timing reveals membership.

    The email is sent during the request: a job would leave the code readable in Redis.
    """
    settings = context.settings
    await context.rate_limiter.count_request(
        settings.sign_in_address_rate_limit, "sign-in codes per address", client_address
    )
    await context.rate_limiter.count_request(
        settings.sign_in_email_rate_limit, "sign-in codes per email", request.email
    )
    code = generate_six_digit_code()
    new_code_values = {
        "code_hash": _hash_code(context, request.email, code),
        "expires_at": context.clock.get_time_after(settings.sign_in_code_lifetime_seconds),
        "attempt_count": 0,
    }
    async with context.begin() as transaction:
        await transaction.session.exec(
            insert(SignInChallenge)
            .values(
                email=request.email,
                failure_window_ends_at=context.clock.get_time(),
                **new_code_values,
            )
            .on_conflict_do_update(index_elements=["email"], set_=new_code_values)
        )
    await context.gateways.email.send(
        build_sign_in_email(
            request.email, request.language, code, settings.sign_in_code_lifetime_seconds
        )
    )


async def verify_sign_in_code(
    context: AppContext, verification: SignInVerification, client_address: str
) -> SignInResult:
    await context.rate_limiter.count_request(
        context.settings.sign_in_address_rate_limit, "sign-in attempts per address", client_address
    )
    if not await _consume_code(context, verification.email, verification.code):
        raise SignInCodeInvalidError("code does not match the one sent to email")
    async with context.begin() as transaction:
        user = await _get_or_create_user(transaction, verification.email)
        user.language = verification.language
        await activate_invitations(transaction, user)
        user_session = start_session(
            transaction, user.id, verification.device_name, verification.platform
        )
    tokens = issue_tokens(context, user, user_session)
    caller = await load_session_caller(context, user_session.id)
    return SignInResult(**dict(tokens), profile=build_profile(context, caller))


async def _consume_code(context: AppContext, email: str, code: str) -> bool:
    """Spend the code if it matches; otherwise commit the failed attempt and return False."""
    settings = context.settings
    now = context.clock.get_time()
    async with context.begin() as transaction:
        # The row lock stops concurrent guesses from exceeding the attempt limit.
        challenge = await transaction.session.get(SignInChallenge, email, with_for_update=True)
        if challenge is None:
            raise SignInCodeExpiredError("email has no current sign-in code")
        if challenge.failure_window_ends_at <= now:
            challenge.daily_failure_count = 0
            challenge.failure_window_ends_at = now + FAILURE_WINDOW
        if challenge.daily_failure_count >= settings.sign_in_max_daily_failures:
            raise RateLimitedError(
                f"email has had {challenge.daily_failure_count} failed sign-in attempts in a day",
                (challenge.failure_window_ends_at - now).total_seconds(),
            )
        if (
            challenge.code_hash is None
            or challenge.expires_at <= now
            or challenge.attempt_count >= settings.sign_in_code_max_attempts
        ):
            raise SignInCodeExpiredError("email has no current sign-in code")

        is_match = hmac.compare_digest(challenge.code_hash, _hash_code(context, email, code))
        if is_match:
            challenge.code_hash = None
        else:
            challenge.attempt_count += 1
            challenge.daily_failure_count += 1
    return is_match


async def _get_or_create_user(transaction: Transaction, email: str) -> User:
    new_user = User(email=email, created_at=transaction.context.clock.get_time())
    await transaction.session.exec(
        insert(User).values(new_user.model_dump()).on_conflict_do_nothing()
    )
    return (await transaction.session.exec(select(User).where(User.email == email))).one()
