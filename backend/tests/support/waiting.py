import asyncio

# Only a failing test waits this long, so the value allows for a heavily loaded computer.
TIMEOUT_SECONDS = 60


async def wait_until(condition):
    """Await `condition()` until its result is truthy. Its I/O paces the loop."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await condition():
                return result
