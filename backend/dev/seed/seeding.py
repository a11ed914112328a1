"""Fills an empty database with a demo family, through the services that the routes call."""

from itertools import groupby
from operator import itemgetter
from uuid import UUID, uuid4

from sqlalchemy import select

from app.database import Database
from app.enums import LabelColor
from app.models import Label, User
from app.services.auth import sign_up
from app.services.families.joining import create_family, join_family
from app.services.push import push_mutations
from app.services.scope_ids import get_family_scope_id
from app.settings import Settings
from dev.seed.data_files import read_accounts, read_visits
from dev.seed.mutations import build_mutation, generate_visit_mutations

FAMILY_NAME = "Bennett family"


async def seed_database_if_empty(database: Database, settings: Settings) -> None:
    async with database.open_session() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
    user_ids = await _create_users(database, settings)
    owner_name = next(iter(user_ids))
    scope_id = await _create_family(database, *user_ids.values())
    label_ids = await _create_labels(database, user_ids[owner_name], scope_id)
    mutations = [
        mutation
        for visit in read_visits()
        for mutation in generate_visit_mutations(visit, scope_id, label_ids, owner_name)
    ]
    for display_name, group in groupby(mutations, key=itemgetter(0)):
        await _apply_mutations(database, user_ids[display_name], [payload for _, payload in group])


async def _create_users(database: Database, settings: Settings) -> dict[str, UUID]:
    """Sign up the demo accounts, and return their ids by display name."""
    user_ids = {}
    for account in read_accounts():
        async with database.open_session() as session:
            response = await sign_up(session, settings, account, client_address="seed")
        user_ids[account.display_name] = response.user.id
    return user_ids


async def _create_family(database: Database, owner_id: UUID, *member_ids: UUID) -> str:
    async with database.open_session() as session:
        family = await create_family(session, owner_id, name=FAMILY_NAME, should_move_visits=False)
    for member_id in member_ids:
        async with database.open_session() as session:
            await join_family(
                session, member_id, invite_code=family.invite_code, should_move_visits=False
            )
    return get_family_scope_id(family.id)


async def _create_labels(database: Database, user_id: UUID, scope_id: str) -> dict[str, UUID]:
    """Add one custom label to the default labels, and return all label ids by name."""
    mutation = build_mutation(
        "label.create", uuid4(), scopeId=scope_id, name="Evenings", color=LabelColor.PINK
    )
    await _apply_mutations(database, user_id, [mutation])
    async with database.open_session() as session:
        labels = await session.scalars(select(Label).where(Label.scope_id == scope_id))
        return {label.name: label.id for label in labels}


async def _apply_mutations(database: Database, user_id: UUID, payloads: list[object]) -> None:
    async with database.open_session() as session:
        for result in await push_mutations(session, user_id, payloads):
            if result.error:
                raise ValueError(f"A seed mutation was rejected: {result.error.message}")
