import socket
import subprocess
import time

import pytest

from tests.support.follow import query_sessions, send_update
from tests.support.sockets import receive_message, receive_message_type
from tests.support.sync import build_creation, create_entity, push_change


class RedisProcess:
    """A Redis server of the test's own, which it can stop."""

    def __init__(self, port):
        self.port = port

    def start_process(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        while not self._is_listening():
            assert self._process.poll() is None, "redis-server exited"
            time.sleep(0.02)

    def kill_process(self):
        self._process.kill()
        self._process.wait()

    def _is_listening(self):
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", self.port)) == 0


@pytest.fixture
def redis_process(unused_tcp_port):
    process = RedisProcess(unused_tcp_port)
    process.start_process()
    yield process
    process.kill_process()


@pytest.fixture
def settings(settings, redis_process):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_process.port}"})


async def test_a_push_succeeds_while_redis_is_down(redis_process, create_user):
    user = await create_user()
    redis_process.kill_process()

    code = await push_change(user, build_creation(user, "song"))

    redis_process.start_process()
    assert code == "applied"


async def test_an_open_socket_resumes_after_a_restart(redis_process, open_socket, create_user):
    user = await create_user()
    client = await open_socket(user)

    redis_process.kill_process()
    redis_process.start_process()

    assert await receive_message_type(client) == "ready"
    await create_entity(user, "song")
    assert await receive_message_type(client) == "library.changed"


async def test_the_leader_restores_a_session_after_a_restart(redis_process, open_socket, band):
    leader = await open_socket(band.leader)
    update = await send_update(leader, band)
    redis_process.kill_process()
    redis_process.start_process()
    await receive_message(leader, "ready")
    member = await open_socket(band.member)
    assert await query_sessions(member) == []

    await send_update(leader, band, **update)

    assert await receive_message(member) == update
    assert await query_sessions(member) == [{"state": "live", "update": update, "followerIds": []}]
