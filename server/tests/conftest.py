from contextlib import AsyncExitStack
from dataclasses import dataclass
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url

from dev.database import create_database, drop_database
from dev.settings import DevSettings
from standlight.auth.service import AuthService
from standlight.auth.users import find_or_create_user
from standlight.config import SmtpSettings
from standlight.database import Base
from standlight.job_context import JobResources
from standlight.mail.mailer import SmtpMailer
from standlight.main import create_app
from standlight.worker import open_mail_worker
from tests.support.inbox import Inbox

PUBLIC_URL = "https://standlight.test"


@dataclass
class SignedInUser:
    id: str
    library_id: str
    email: str
    access_token: str
    client: AsyncClient


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this run's own, on the server that DATABASE_URL names."""
    url = make_url(DevSettings().database_url).set(database=f"standlight_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    yield database_url
    drop_database(database_url)


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        redis_namespace=f"standlight-test-{uuid4().hex}",
        public_url=PUBLIC_URL,
        file_directory=tmp_path / "files",
        cors_origins=[],
    )


@pytest.fixture
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.session_factory.begin() as session:
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())
        async for key in app.state.redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            await app.state.redis.delete(key)


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    """A client without credentials."""
    async with AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL) as client:
        yield client


@pytest.fixture
async def create_user(app, settings):
    """Returns a function that creates an account with a signed-in client."""
    async with AsyncExitStack() as exit_stack:

        async def create_signed_in_user(name="musician"):
            async with app.state.session_factory() as session:
                user = await find_or_create_user(session, f"{name}@example.com")
                tokens = await AuthService(session, settings).start_session(user)
            client = AsyncClient(
                transport=ASGITransport(app),
                base_url=PUBLIC_URL,
                headers={"Authorization": f"Bearer {tokens.access_token}"},
            )
            await exit_stack.enter_async_context(client)
            return SignedInUser(
                str(user.id), str(user.library_id), user.email, tokens.access_token, client
            )

        yield create_signed_in_user


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def job_context(app, settings):
    return {"resources": JobResources(settings, app.state.session_factory, app.state.redis, None)}


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def smtp_settings(inbox, unused_tcp_port_factory):
    """The settings of a running SMTP server, which delivers to `inbox`."""
    controller = Controller(inbox, hostname="127.0.0.1", port=unused_tcp_port_factory())
    controller.start()
    yield SmtpSettings(
        smtp_host=controller.hostname,
        smtp_port=controller.port,
        smtp_security="none",
        smtp_sender="Standlight <mail@standlight.test>",
    )
    controller.stop()


@pytest.fixture
def run_jobs(settings, smtp_settings):
    """Returns a function that runs the queued jobs, which deliver their mail to `inbox`."""

    async def run_queued_jobs():
        async with open_mail_worker(settings, SmtpMailer(smtp_settings), burst=True) as worker:
            await worker.run_check()

    return run_queued_jobs
