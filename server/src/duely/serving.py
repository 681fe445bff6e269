import gc

import uvicorn
from starlette.types import ASGIApp

from duely.config import Settings
from duely.realtime.server import MAX_SOCKET_PAYLOAD_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the idle timeout of common proxies, so that the server never closes a connection
# that the proxy is about to reuse.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def create_server(app: ASGIApp, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        # The app writes its own request log, without query strings.
        access_log=False,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_SOCKET_PAYLOAD_BYTES,
        # Events are small, and a compressor per socket costs more memory than the socket itself.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    # Modules, schemas and statements live as long as the process. Scanning them would add about
    # 80 ms to each full garbage collection, during which no request is served.
    gc.freeze()
    return uvicorn.Server(config)
