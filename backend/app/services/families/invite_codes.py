import secrets
import string
import unicodedata

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.limits import INVITE_CODE_LENGTH
from app.models import Family

INVITE_CODE_ALPHABET = string.ascii_uppercase + "23456789"


async def generate_invite_code(session: AsyncSession) -> str:
    """Return a random code that no family uses."""
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not await session.scalar(select(exists().where(Family.invite_code == code))):
            return code


def normalize_invite_code(text: str) -> str:
    """Convert to upper case and drop separators, such as spaces and hyphens."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()
