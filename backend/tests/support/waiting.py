import asyncio

TIMEOUT_SECONDS = 20


async def wait_until(condition):
    """Await `condition()` until its result is truthy. Its I/O paces the loop."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await condition():
                return result
