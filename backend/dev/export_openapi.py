"""Writes openapi.json, from which the app's API client is generated. Needs no database."""

import json
from pathlib import Path

from dev.application import create_postgres_dev_app
from dev.databases import DEFAULT_DATABASE_URL

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi() -> None:
    document = create_postgres_dev_app(DEFAULT_DATABASE_URL).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", newline="\n")


if __name__ == "__main__":
    export_openapi()
