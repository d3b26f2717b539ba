"""What the worker provides to each job."""

from dataclasses import dataclass
from typing import Any

from arq import ArqRedis

from standlight.config import Settings
from standlight.database import SessionFactory
from standlight.mail.mailer import Mailer

JobContext = dict[Any, Any]


@dataclass(frozen=True)
class JobResources:
    settings: Settings
    session_factory: SessionFactory
    redis: ArqRedis
    mailer: Mailer


def get_job_resources(context: JobContext) -> JobResources:
    resources: JobResources = context["resources"]
    return resources
