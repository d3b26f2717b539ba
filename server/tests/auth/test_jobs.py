from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select, update

from standlight.auth.jobs import purge_expired_tokens
from standlight.auth.models import Challenge, DeviceSession
from tests.auth.conftest import EMAIL


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("model", [Challenge, DeviceSession])
async def test_the_purge_deletes_only_expired_rows(
    session, create_user, request_mail, job_context, model
):
    await create_user()
    await request_mail()
    await session.execute(update(model).values(expires_at=datetime(2000, 1, 1, tzinfo=UTC)))
    await session.commit()
    await create_user()
    await request_mail()

    await purge_expired_tokens(job_context)

    assert list(await session.scalars(select(model.expires_at > func.now()))) == [True]


async def test_an_undelivered_challenge_is_deleted(session, inbox, request_mail):
    inbox.remaining_refusal_count = 1

    await request_mail()

    assert await count_rows(session, Challenge) == 1


async def test_an_unknown_recipient_is_not_retried_or_logged(client, inbox, run_jobs, caplog):
    inbox.unknown_recipients.add(EMAIL)
    await client.post("/auth/link", json={"email": EMAIL})

    await run_jobs()

    assert caplog.messages == ["The mail was dropped: SMTP refused the recipient with code 550"]
