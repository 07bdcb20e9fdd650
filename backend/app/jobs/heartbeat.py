"""Heartbeat files, whose modification time shows that the process that touches them is alive."""

import time
from pathlib import Path

HEARTBEAT_INTERVAL_SECONDS = 1
HEARTBEAT_TIMEOUT_SECONDS = 5


def is_modified_within(path: Path, seconds: float) -> bool:
    try:
        return time.time() - path.stat().st_mtime < seconds
    except FileNotFoundError:
        return False


def is_alive(heartbeat_path: Path) -> bool:
    return is_modified_within(heartbeat_path, HEARTBEAT_TIMEOUT_SECONDS)
