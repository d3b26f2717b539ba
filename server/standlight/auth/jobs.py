import asyncio
import logging

from arq import ArqRedis, Retry
from sqlalchemy import delete, func
from sqlalchemy.exc import OperationalError

from standlight.auth.challenges import create_challenge, delete_challenge
from standlight.auth.mails import compose_password_mail, compose_sign_in_mail
from standlight.auth.models import Challenge, ChallengePurpose, DeviceSession
from standlight.job_context import JobContext, JobResources, get_job_resources
from standlight.mail.mailer import MailDeliveryError, RecipientRefusedError

logger = logging.getLogger(__name__)

# The delay doubles up to its maximum, so the last attempt is about 30 minutes after the first.
MAX_DELIVERY_ATTEMPTS = 64
MAX_RETRY_DELAY_SECONDS = 30
# Shorter than the worker's job timeout, after which arq would not retry.
ATTEMPT_TIMEOUT_SECONDS = 45


async def enqueue_challenge_mail(redis: ArqRedis, email: str, purpose: ChallengePurpose) -> None:
    await redis.enqueue_job(send_challenge_mail.__name__, email, purpose)


async def send_challenge_mail(ctx: JobContext, email: str, purpose: ChallengePurpose) -> None:
    try:
        async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS):
            await _deliver_challenge(get_job_resources(ctx), email, purpose)
    except RecipientRefusedError as error:
        logger.warning("The mail was dropped: %s", error)
    except (MailDeliveryError, OperationalError, TimeoutError) as error:
        logger.warning("Mail attempt %d failed: %r", ctx["job_try"], error)
        raise Retry(defer=min(2 ** ctx["job_try"], MAX_RETRY_DELAY_SECONDS)) from error


async def _deliver_challenge(
    resources: JobResources, email: str, purpose: ChallengePurpose
) -> None:
    """Create a challenge and mail it. Creating it here keeps its secrets out of the queue."""
    settings = resources.settings
    async with resources.session_factory() as session:
        secrets = await create_challenge(session, settings.secret_key, email, purpose)
        if purpose == "sign_in":
            mail = compose_sign_in_mail(email, secrets, settings.public_url)
        else:
            mail = compose_password_mail(email, secrets)

        try:
            await resources.mailer.send_mail(mail)
        except MailDeliveryError:
            # Otherwise each retry would add a valid code, and raise the odds of a guess.
            await delete_challenge(session, settings.secret_key, secrets.token)
            raise


async def purge_expired_tokens(ctx: JobContext) -> None:
    async with get_job_resources(ctx).session_factory.begin() as session:
        await session.execute(delete(Challenge).where(Challenge.expires_at < func.now()))
        await session.execute(delete(DeviceSession).where(DeviceSession.expires_at < func.now()))
