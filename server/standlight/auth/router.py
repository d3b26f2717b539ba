from fastapi import APIRouter

from standlight.auth.dependencies import Auth
from standlight.auth.errors import InvalidChallengeError, InvalidCredentialsError
from standlight.auth.jobs import enqueue_challenge_mail
from standlight.auth.schemas import (
    CodeSignInRequest,
    LinkSignInRequest,
    MailRequest,
    PasswordResetRequest,
    PasswordSignInRequest,
    RefreshTokenRequest,
    Session,
)
from standlight.errors import RateLimitError, UnauthorizedError, declare_errors
from standlight.rate_limit import RateLimit, RateLimiter
from standlight.redis import RedisClient

router = APIRouter(prefix="/auth", tags=["auth"])

# The limits per address allow for a choir or a class that signs in on one network.
MAIL_LIMIT = RateLimit("mail", per_account="5/15minutes;20/day", per_address="200/hour")
CODE_LIMIT = RateLimit("code", per_account="10/15minutes;30/day", per_address="200/hour")
PASSWORD_LIMIT = RateLimit("password", per_account="10/15minutes", per_address="200/hour")


@router.post("/link", status_code=204, responses=declare_errors(RateLimitError))
async def request_sign_in_link(body: MailRequest, redis: RedisClient, limiter: RateLimiter) -> None:
    """Mail a sign-in link and code. Using either creates the account if it does not exist."""
    await limiter.enforce_limit(MAIL_LIMIT, body.email)
    await enqueue_challenge_mail(redis, body.email, "sign_in")


@router.post("/link/verify", responses=declare_errors(InvalidChallengeError))
async def sign_in_with_link(body: LinkSignInRequest, auth: Auth) -> Session:
    return await auth.sign_in_with_link(body.token)


@router.post("/code/verify", responses=declare_errors(InvalidChallengeError, RateLimitError))
async def sign_in_with_code(body: CodeSignInRequest, auth: Auth, limiter: RateLimiter) -> Session:
    await limiter.enforce_limit(CODE_LIMIT, body.email)
    return await auth.sign_in_with_code(body.email, body.code)


@router.post("/password", responses=declare_errors(InvalidCredentialsError, RateLimitError))
async def sign_in_with_password(
    body: PasswordSignInRequest, auth: Auth, limiter: RateLimiter
) -> Session:
    await limiter.enforce_limit(PASSWORD_LIMIT, body.email)
    return await auth.sign_in_with_password(body.email, body.password)


@router.post("/password/code", status_code=204, responses=declare_errors(RateLimitError))
async def request_password_code(
    body: MailRequest, redis: RedisClient, limiter: RateLimiter
) -> None:
    await limiter.enforce_limit(MAIL_LIMIT, body.email)
    await enqueue_challenge_mail(redis, body.email, "set_password")


@router.post("/password/reset", responses=declare_errors(InvalidChallengeError, RateLimitError))
async def reset_password(body: PasswordResetRequest, auth: Auth, limiter: RateLimiter) -> Session:
    await limiter.enforce_limit(CODE_LIMIT, body.email)
    return await auth.reset_password(body.email, body.code, body.password)


@router.post("/refresh", responses=declare_errors(UnauthorizedError))
async def refresh_session(body: RefreshTokenRequest, auth: Auth) -> Session:
    return await auth.refresh_session(body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, auth: Auth) -> None:
    await auth.end_session(body.refresh_token)
