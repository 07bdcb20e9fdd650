"""Print the OpenAPI document: `python -m app.openapi`."""

import json

from app.config import Settings
from app.main import create_app

if __name__ == "__main__":
    # The document does not depend on the required settings, so they are not validated.
    settings = Settings.model_construct()
    print(json.dumps(create_app(settings).openapi(), indent=2))
