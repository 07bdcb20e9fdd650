import threading
from contextlib import contextmanager

import uvicorn

from app.main import create_app
from tests.support.network import LOOPBACK_HOST, create_http_client, find_free_port
from tests.support.polling import wait_until


@contextmanager
def run_api_thread(settings):
    """Serve a new application on a loopback port, and yield an HTTP client for it.

    Unlike `TestClient`, it streams request bodies and closes WebSockets as a real peer does.
    """
    port = find_free_port()
    config = uvicorn.Config(create_app(settings), LOOPBACK_HOST, port, log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        with create_http_client(port) as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()
