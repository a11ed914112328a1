"""Password hashing. bcrypt runs in a worker thread, so it does not block the event loop."""

import asyncio
import base64
import hashlib
import unicodedata

import bcrypt


async def hash_password(password: str, *, rounds: int) -> str:
    salt = bcrypt.gensalt(rounds)
    password_hash = await asyncio.to_thread(bcrypt.hashpw, _digest_password(password), salt)
    return password_hash.decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(
        bcrypt.checkpw, _digest_password(password), password_hash.encode()
    )


def _digest_password(password: str) -> bytes:
    """Fit a password of any length into bcrypt's 72-byte input limit."""
    # Keyboards differ in whether they emit composed or decomposed accents.
    normalized_password = unicodedata.normalize("NFC", password)
    return base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
