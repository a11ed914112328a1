"""Runs the production entry point as a child process on the loopback interface."""

import asyncio
import re
import sys
from contextlib import asynccontextmanager

import httpx

from tests.support.live_server import BACKEND_DIRECTORY
from tests.support.threaded_server import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS


class ProductionServer:
    def __init__(self, process, client, startup_log):
        self.client = client
        self._process = process
        self._startup_log = startup_log
        self._log_task = asyncio.create_task(process.stdout.read())

    async def kill(self):
        self._process.kill()
        await self._process.wait()

    async def stop_and_read_log(self):
        self._process.terminate()
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self._process.wait()
            return self._startup_log + (await self._log_task).decode()


@asynccontextmanager
async def run_production_server(environment, working_directory):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "app.main:app", f"--app-dir={BACKEND_DIRECTORY}"),
        *(f"--host={LOOPBACK_HOST}", "--port=0", f"--timeout-keep-alive={TIMEOUT_SECONDS}"),
        env=environment,
        cwd=working_directory,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        url, startup_log = await read_startup_log(process)
        async with httpx.AsyncClient(base_url=url, timeout=TIMEOUT_SECONDS) as client:
            yield ProductionServer(process, client, startup_log)
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()


async def read_startup_log(process):
    """Return the server's URL and the log up to the line that announces it."""
    log = ""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        async for line in process.stdout:
            log += line.decode()
            if match := re.search(r"Uvicorn running on (\S+)", log):
                return match[1], log
    raise RuntimeError(f"The server exited during startup:\n{log}")
