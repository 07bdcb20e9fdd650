"""The viewer's static files, served under a digest of their content so that they can be cached."""

import hashlib
from pathlib import Path

STATIC_DIRECTORY = Path(__file__).parent / "static"
MEDIA_TYPES = {".js": "text/javascript", ".svg": "image/svg+xml"}

ASSETS = {
    path.name: path.read_bytes()
    for path in sorted(STATIC_DIRECTORY.iterdir())
    if path.suffix in MEDIA_TYPES
}
ASSETS_DIGEST = hashlib.sha256(b"".join(ASSETS.values())).hexdigest()[:12]
MODULE_NAMES = [name for name in ASSETS if name.endswith(".js")]


def get_media_type(asset_name: str) -> str:
    return MEDIA_TYPES[Path(asset_name).suffix]
