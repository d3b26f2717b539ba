"""Production entry of the API: `uvicorn standlight.asgi:app`."""

from standlight.config import Settings, load_settings
from standlight.logs import configure_logging
from standlight.main import create_app

configure_logging()
app = create_app(load_settings(Settings))
