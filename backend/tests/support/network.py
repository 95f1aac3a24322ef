import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress

import uvicorn
from sqlalchemy import make_url

from dev.settings import LOOPBACK
from tests.support.waiting import POLL_INTERVAL_S, wait_until


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def serve_app(app, port=None):
    """Serve app over HTTP from a thread, and yield its URL."""
    port = port or find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, host=LOOPBACK, port=port, log_config=None))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://{LOOPBACK}:{port}"
    finally:
        server.should_exit = True
        thread.join()


class RedisProxy(socketserver.ThreadingTCPServer):
    """Forwards to Redis.

    While is_available is false, it closes every connection. While is_hung is true, it accepts
    connections and forwards nothing.
    """

    daemon_threads = True

    def __init__(self, redis_url):
        super().__init__((LOOPBACK, 0), _ForwardingHandler)
        url = make_url(redis_url)
        self.redis_address = (url.host, url.port or 6379)
        proxy_url = url.set(host=LOOPBACK, port=self.server_address[1])
        self.url = proxy_url.render_as_string(hide_password=False)
        self.is_available = True
        self.is_hung = False
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_S], daemon=True).start()

    def close(self):
        self.is_available = False
        self.shutdown()
        self.server_close()


class _ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.redis_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                for source in select.select(list(peers), [], [], POLL_INTERVAL_S)[0]:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    if not self.server.is_hung:
                        peers[source].sendall(data)
