import pytest

EMAIL = "musician@example.com"


@pytest.fixture
def request_mail(client, run_jobs, inbox):
    async def request_and_receive_mail(path="/auth/link", email=EMAIL):
        response = await client.post(path, json={"email": email})
        response.raise_for_status()
        await run_jobs()
        return inbox.mails[-1]

    return request_and_receive_mail


@pytest.fixture
async def tokens(client, request_mail):
    """The response to a first sign-in by link."""
    mail = await request_mail()
    response = await client.post("/auth/link/verify", json={"token": mail.token})
    return response.json()
