import socket

import httpx2

LOOPBACK_HOST = "127.0.0.1"
REQUEST_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def create_http_client(port):
    base_url = f"http://{LOOPBACK_HOST}:{port}"
    return httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)
