"""Prints the OpenAPI document: `python -m rivetlog.openapi`. It needs no database."""

import json
import secrets
import sys
from pathlib import Path

from rivetlog.app import create_app
from rivetlog.config import Settings

if __name__ == "__main__":
    settings = Settings(
        database_url="postgresql://", secret_key=secrets.token_hex(), media_directory=Path()
    )
    sys.stdout.write(json.dumps(create_app(settings).api_doc, indent=2, sort_keys=True) + "\n")
