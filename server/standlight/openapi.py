"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from standlight.main import create_api
from standlight.realtime.schemas import build_message_schemas

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_api().openapi()
    document["components"]["schemas"] |= build_message_schemas()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
