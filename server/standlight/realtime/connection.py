import asyncio
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from standlight.auth.models import User
from standlight.realtime.message import Message

MAX_QUEUED_MESSAGES = 256


@dataclass(eq=False)
class Connection:
    """An authenticated socket. Sending only enqueues, so a stalled client delays no other."""

    user: User
    id: UUID = field(default_factory=uuid4)
    queue: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_MESSAGES))
    overflow_event: asyncio.Event = field(default_factory=asyncio.Event)

    def send_message(self, message: Message) -> None:
        self.send_json(message.model_dump_json())

    def send_json(self, message_json: str) -> None:
        try:
            self.queue.put_nowait(message_json)
        except asyncio.QueueFull:
            self.overflow_event.set()
