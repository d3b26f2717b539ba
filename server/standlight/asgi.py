"""Production entry of the API: `uvicorn standlight.asgi:app`."""

from standlight.config import Settings, load_settings
from standlight.main import create_app

app = create_app(load_settings(Settings))
