import time

DEFAULT_TIMEOUT_SECONDS = 20


def wait_until(predicate, timeout_seconds=DEFAULT_TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate is still false after {timeout_seconds} seconds")
        time.sleep(0.02)
