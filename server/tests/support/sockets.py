import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 30


async def send_message(socket, **message):
    await socket.send(json.dumps(message))


async def receive_message_type(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))["type"]


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code
