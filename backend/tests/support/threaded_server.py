import threading
from contextlib import contextmanager

LOOPBACK_HOST = "127.0.0.1"


@contextmanager
def serve_in_thread(server):
    """Run a socketserver for the duration of the context."""
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    with server:
        thread.start()
        try:
            yield server
        finally:
            server.shutdown()
            thread.join()
