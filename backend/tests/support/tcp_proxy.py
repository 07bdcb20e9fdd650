import select
import socket
import socketserver
import threading
from contextlib import suppress

from tests.support.network import LOOPBACK_HOST

POLL_INTERVAL_SECONDS = 0.02


class RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with self.server.connect_upstream() as upstream, suppress(ConnectionError):
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_enabled:
                readable_sockets, _, _ = select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)
                for source in readable_sockets:
                    data = source.recv(65536)
                    if self.server.disabling_bytes and self.server.disabling_bytes in data:
                        self.server.is_enabled = False
                    if not data or not self.server.is_enabled:
                        return
                    peers[source].sendall(data)


class TcpProxy(socketserver.ThreadingTCPServer):
    """Relays a loopback port to `upstream_address`, a (host, port) pair or a Unix socket path.

    It drops every connection while `is_enabled` is false, and disables itself when the traffic
    contains `disabling_bytes`.
    """

    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.enable_relay()

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *_exception_info):
        self.is_enabled = False
        self.shutdown()
        self.server_close()

    def enable_relay(self):
        self.disabling_bytes = None
        self.is_enabled = True

    def connect_upstream(self):
        if isinstance(self.upstream_address, tuple):
            return socket.create_connection(self.upstream_address)
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self.upstream_address)
        return upstream
