import asyncio

import pytest
from sqlalchemy import make_url

from dev.settings import DevSettings
from standlight.mail.mailer import SmtpMailer
from standlight.worker import serve_queues
from tests.support.sync import create_entity
from tests.support.tcp_proxy import TcpProxy

EMAIL = "musician@example.com"


def create_proxy(url_text, default_port):
    url = make_url(url_text)
    return TcpProxy(url.host, url.port or default_port)


def replace_address(url_text, proxy):
    url = make_url(url_text).set(host="127.0.0.1", port=proxy.port)
    return url.render_as_string(hide_password=False)


async def wait_until(is_met):
    async with asyncio.timeout(30):
        while not is_met():  # noqa: ASYNC110  # The conditions have no event to wait for.
            await asyncio.sleep(0.02)


async def request_link(client):
    return await client.post("/auth/link", json={"email": EMAIL})


@pytest.fixture
async def postgresql_proxy(database_url):
    async with create_proxy(database_url, 5432) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy():
    async with create_proxy(DevSettings().redis_url, 6379) as proxy:
        yield proxy


@pytest.fixture
async def smtp_proxy(smtp_settings):
    async with TcpProxy(smtp_settings.smtp_host, smtp_settings.smtp_port) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, postgresql_proxy, redis_proxy):
    return settings.model_copy(
        update={
            "database_url": replace_address(settings.database_url, postgresql_proxy),
            "redis_url": replace_address(settings.redis_url, redis_proxy),
        }
    )


@pytest.fixture
async def start_worker(app, settings, smtp_settings, smtp_proxy, monkeypatch):
    monkeypatch.setattr("standlight.worker.RESTART_DELAY_SECONDS", 0.1)
    monkeypatch.setattr("standlight.auth.jobs.MAX_RETRY_DELAY_SECONDS", 0.1)
    mailer = SmtpMailer(smtp_settings.model_copy(update={"smtp_port": smtp_proxy.port}))
    tasks = []
    yield lambda: tasks.append(asyncio.create_task(serve_queues(settings, mailer)))
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def test_sync_answers_503_without_postgresql(postgresql_proxy, create_user):
    user = await create_user()

    async with postgresql_proxy.simulate_outage():
        response = await user.client.get("/sync")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_sync_resumes_after_a_postgresql_outage(postgresql_proxy, create_user):
    user = await create_user()
    song_id = await create_entity(user, "song")
    async with postgresql_proxy.simulate_outage():
        pass

    response = await user.client.get("/sync")

    assert song_id in response.text


async def test_a_mail_request_answers_503_without_redis(redis_proxy, client):
    async with redis_proxy.simulate_outage():
        response = await request_link(client)

    assert response.status_code == 503


async def test_queued_mail_outlasts_a_postgresql_outage(
    postgresql_proxy, client, start_worker, inbox, caplog
):
    start_worker()
    async with postgresql_proxy.simulate_outage():
        await request_link(client)
        await wait_until(lambda: "Mail attempt 1 failed" in caplog.text)

    await wait_until(lambda: inbox.mails)
    assert inbox.mails[0].recipient == EMAIL


async def test_queued_mail_outlasts_a_redis_outage(
    redis_proxy, client, start_worker, inbox, caplog
):
    await request_link(client)
    async with redis_proxy.simulate_outage():
        start_worker()
        await wait_until(lambda: "restarting a queue's worker" in caplog.text)

    await wait_until(lambda: inbox.mails)
    assert inbox.mails[0].recipient == EMAIL


async def test_queued_mail_outlasts_an_smtp_outage(smtp_proxy, client, start_worker, inbox, caplog):
    start_worker()
    async with smtp_proxy.simulate_outage():
        await request_link(client)
        await wait_until(lambda: "Mail attempt 2 failed" in caplog.text)

    await wait_until(lambda: inbox.mails)
    response = await client.post("/auth/link/verify", json={"token": inbox.mails[0].token})
    assert response.status_code == 200


async def test_health_is_ok_with_every_service(client, start_worker, inbox):
    start_worker()
    await request_link(client)
    await wait_until(lambda: inbox.mails)

    response = await client.get("/health")

    assert response.json() == {"status": "ok", "postgresql": "up", "redis": "up", "worker": "up"}


async def test_health_is_degraded_without_a_worker(client):
    health = (await client.get("/health")).json()

    assert (health["status"], health["worker"]) == ("degraded", "down")


async def test_health_answers_200_without_redis(redis_proxy, client):
    async with redis_proxy.simulate_outage():
        response = await client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "down")


async def test_health_answers_503_without_postgresql(postgresql_proxy, client):
    async with postgresql_proxy.simulate_outage():
        response = await client.get("/health")

    assert (response.status_code, response.json()["postgresql"]) == (503, "down")
