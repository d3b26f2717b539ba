"""A loopback proxy in front of a service. Stopping it simulates an outage of that service."""

import asyncio
from contextlib import asynccontextmanager, suppress


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.port = 0
        self._target = (target_host, target_port)
        self._writers = []

    async def __aenter__(self):
        await self._start_listening()
        return self

    async def __aexit__(self, *_exception_info):
        self._stop_listening()

    @asynccontextmanager
    async def simulate_outage(self):
        """Drop the open connections, and refuse new ones inside the block."""
        self._stop_listening()
        try:
            yield
        finally:
            await self._start_listening()

    async def _start_listening(self):
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def _stop_listening(self):
        self._server.close()
        while self._writers:
            self._writers.pop().close()

    async def _relay_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
    writer.close()
