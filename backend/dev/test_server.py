"""Serves the unseeded application on 127.0.0.1 for integration tests and benchmarks.

Prints {"url", "databaseUrl"} as one JSON line once it accepts connections.
"""

import argparse
import asyncio
import json
import signal
import socket
from contextlib import nullcontext

import uvicorn
from uvicorn.loops.auto import auto_loop_factory

from dev.application import create_postgres_dev_app
from dev.databases import create_temporary_database

HOST = "127.0.0.1"
# Longer than a client's idle timeout, so the server never closes a connection that is being reused.
KEEP_ALIVE_TIMEOUT_SECONDS = 120


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="default: any free port")
    parser.add_argument(
        "--database-url", help="a migrated database; default: a new one that is dropped on exit"
    )
    return parser.parse_args()


async def run_server(port: int, existing_database_url: str | None) -> None:
    # uvicorn raises the signal again after its shutdown. The default handlers would then end the
    # process before the database is dropped.
    received_signals: list[int] = []
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda number, _: received_signals.append(number))

    database = (
        nullcontext(existing_database_url) if existing_database_url else create_temporary_database()
    )
    async with database as database_url:
        config = uvicorn.Config(
            create_postgres_dev_app(database_url),
            log_level="warning",
            forwarded_allow_ips=HOST,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        )
        if received_signals:
            return
        with socket.create_server((HOST, port)) as listener:
            url = f"http://{HOST}:{listener.getsockname()[1]}"
            print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
            await uvicorn.Server(config).serve(sockets=[listener])


if __name__ == "__main__":
    arguments = parse_arguments()
    with asyncio.Runner(loop_factory=auto_loop_factory()) as runner:
        runner.run(run_server(arguments.port, arguments.database_url))
