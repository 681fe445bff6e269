import asyncio
import socket
from contextlib import asynccontextmanager


@asynccontextmanager
async def run_on_loopback(server):
    """Run a uvicorn server on a free port in the current event loop, and yield its URL."""
    # Connections wait in the backlog until the server starts to accept them.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve(sockets=[listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
