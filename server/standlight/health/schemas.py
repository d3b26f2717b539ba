from typing import Literal

from standlight.schemas import Schema

ServiceStatus = Literal["up", "down"]


class Health(Schema):
    status: Literal["ok", "degraded", "unavailable"]
    postgresql: ServiceStatus
    redis: ServiceStatus
    worker: ServiceStatus
