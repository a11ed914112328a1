"""Scope id formats: `user:<user id>` for a personal scope, a UUID for a family or frozen scope."""

from uuid import UUID

PERSONAL_SCOPE_PREFIX = "user:"


def get_personal_scope_id(user_id: UUID) -> str:
    return f"{PERSONAL_SCOPE_PREFIX}{user_id}"


def get_family_scope_id(family_id: UUID) -> str:
    return str(family_id)


def is_personal_scope(scope_id: str) -> bool:
    return scope_id.startswith(PERSONAL_SCOPE_PREFIX)


def parse_owner_id(scope_id: str) -> UUID:
    """Return the id of the user or family that owns `scope_id`."""
    return UUID(scope_id.removeprefix(PERSONAL_SCOPE_PREFIX))
