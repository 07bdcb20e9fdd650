"""Print the OpenAPI document: `python -m app.openapi`."""

import json
from typing import Any

from app.config import Settings
from app.main import create_app


def build_openapi_document() -> dict[str, Any]:
    # The document does not depend on the required settings, so they are not validated.
    return create_app(Settings.model_construct()).openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
