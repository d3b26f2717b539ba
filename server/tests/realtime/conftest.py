import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.support.sockets import receive_message_type, send_message


@pytest.fixture
async def open_socket(app):
    """Returns a function that opens a socket to `app`, and authenticates it if given a user."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/socket"
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve([listener]))

    async with AsyncExitStack() as exit_stack:

        async def connect_client(user=None):
            client = await exit_stack.enter_async_context(connect(url, proxy=None))
            if user:
                await send_message(client, type="authenticate", accessToken=user.access_token)
                assert await receive_message_type(client) == "ready"
            return client

        yield connect_client
    server.should_exit = True
    await serving
