import asyncio
import json
from contextlib import AsyncExitStack, asynccontextmanager
from multiprocessing import get_context
from socket import create_server

import uvicorn
from websockets.asyncio.client import connect

from standlight.main import create_app

RECEIVE_TIMEOUT_SECONDS = 30
# Includes the start of an API process.
OPEN_TIMEOUT_SECONDS = 60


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
async def open_clients(listener):
    """Yield a function that opens a socket to `listener`, and authenticates it if given a user."""
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/socket"
    async with AsyncExitStack() as exit_stack:

        async def connect_client(user=None):
            connecting = connect(url, proxy=None, open_timeout=OPEN_TIMEOUT_SECONDS)
            client = await exit_stack.enter_async_context(connecting)
            if user:
                await send_message(client, type="authenticate", accessToken=user.access_token)
                assert await receive_message_type(client) == "ready"
            return client

        yield connect_client


@asynccontextmanager
async def serve_sockets(app):
    listener = create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    async with open_clients(listener) as connect_client:
        yield connect_client
    server.should_exit = True
    await serving


def run_api(settings, listener):
    uvicorn.Server(uvicorn.Config(create_app(settings), log_config=None)).run([listener])


@asynccontextmanager
async def serve_sockets_in_subprocess(settings):
    """Like `serve_sockets`, with an API process of its own that is killed on exit."""
    with create_server(("127.0.0.1", 0)) as listener:
        process = get_context("spawn").Process(target=run_api, args=(settings, listener))
        process.start()
        try:
            async with open_clients(listener) as connect_client:
                yield connect_client
        finally:
            process.kill()
            process.join()
