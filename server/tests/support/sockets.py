import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager
from socket import create_server

import uvicorn
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


async def send_message(socket, **message):
    await socket.send(json.dumps(message))


async def receive_message(socket, message_type=None):
    """With `message_type`, discard messages until one has that type."""
    while True:
        message = json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))
        if message_type in (None, message["type"]):
            return message


async def receive_message_type(socket):
    return (await receive_message(socket))["type"]


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


@asynccontextmanager
async def serve_sockets(app):
    """Yield a function that opens a socket to `app`, and authenticates it if given a user."""
    listener = create_server(("127.0.0.1", 0))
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
