import logging

from arq import ArqRedis, Retry

from standlight.auth.challenges import create_challenge
from standlight.auth.mails import compose_password_mail, compose_sign_in_mail
from standlight.auth.models import ChallengePurpose
from standlight.job_context import JobContext, get_job_resources
from standlight.mail.mailer import MailDeliveryError

logger = logging.getLogger(__name__)

# With a delay of 2**attempt seconds, the last attempt is about 17 minutes after the first.
MAX_DELIVERY_ATTEMPTS = 10


async def enqueue_challenge_mail(redis: ArqRedis, email: str, purpose: ChallengePurpose) -> None:
    await redis.enqueue_job(send_challenge_mail.__name__, email, purpose)


async def send_challenge_mail(ctx: JobContext, email: str, purpose: ChallengePurpose) -> None:
    """Create a challenge and mail it. Creating it here keeps its secrets out of the queue."""
    resources = get_job_resources(ctx)
    async with resources.session_factory() as session:
        secrets = await create_challenge(session, resources.settings.secret_key, email, purpose)

    if purpose == "sign_in":
        mail = compose_sign_in_mail(email, secrets, resources.settings.public_url)
    else:
        mail = compose_password_mail(email, secrets)

    try:
        await resources.mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.warning("Attempt %d: %s", ctx["job_try"], error)
        raise Retry(defer=2 ** ctx["job_try"]) from error
