"""Applies a device's queued mutations in order, each at most once."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel, TypeAdapter, ValidationError
from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import insert_rows
from app.errors import DomainError, ErrorCode
from app.models import StoredMutationResult
from app.schemas.errors import ErrorResponse, describe_validation_error
from app.schemas.fields import Identifier
from app.schemas.mutations import Mutation
from app.schemas.sync import MutationResult
from app.services.membership import lock_membership
from app.services.mutations.batch import Batch
from app.services.mutations.dispatch import apply_mutation
from app.services.mutations.loading import load_records
from app.services.mutations.visits import recompute_last_visit_times

MUTATION_ADAPTER: TypeAdapter[Mutation] = TypeAdapter(Mutation)

# Maps a mutation id to its error, or to None if the mutation was applied.
Outcomes = dict[UUID, ErrorResponse | None]


class MutationHeader(BaseModel):
    id: Identifier


@dataclass(frozen=True)
class InvalidMutation:
    # None if the payload has no valid UUID under which to store the result.
    id: UUID | None
    error: ErrorResponse


async def push_mutations(
    session: AsyncSession, user_id: UUID, payloads: Sequence[object]
) -> list[MutationResult]:
    """Return one result per item of `payloads`, which holds unvalidated JSON values."""
    raw_ids = [_read_raw_id(payload) for payload in payloads]
    mutations = list(map(_parse_mutation, raw_ids, payloads))

    # The lock comes first, so a concurrent retry of the same batch finds the stored results.
    membership, change_log = await lock_membership(session, user_id)
    mutation_ids = [mutation.id for mutation in mutations if mutation.id is not None]
    outcomes = await _load_outcomes(session, user_id, mutation_ids)

    new_mutations: dict[UUID, Mutation | InvalidMutation] = {}
    for mutation in mutations:
        if mutation.id is not None and mutation.id not in outcomes:
            new_mutations.setdefault(mutation.id, mutation)
    if new_mutations:
        new_outcomes = await _apply_mutations(Batch(session, membership, change_log), new_mutations)
        await _store_outcomes(session, user_id, new_outcomes)
        outcomes.update(new_outcomes)

    return [
        _build_result(raw_id, mutation, outcomes)
        for raw_id, mutation in zip(raw_ids, mutations, strict=True)
    ]


def _read_raw_id(payload: object) -> str:
    """Return the mutation id as the client sent it, or an empty string if there is none."""
    try:
        return MutationHeader.model_validate(payload).id
    except ValidationError:
        return ""


def _parse_mutation(raw_id: str, payload: object) -> Mutation | InvalidMutation:
    try:
        return MUTATION_ADAPTER.validate_python(payload)
    except ValidationError as validation_error:
        # A location is (mutation type, "fields", field name, ...).
        message = describe_validation_error(validation_error.errors()[0], max_depth=3)
        error = ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=message)
        return InvalidMutation(_parse_uuid(raw_id), error)


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None


async def _apply_mutations(
    batch: Batch, mutations: dict[UUID, Mutation | InvalidMutation]
) -> Outcomes:
    outcomes: Outcomes = {}
    valid_mutations: list[Mutation] = []
    for mutation_id, mutation in mutations.items():
        if isinstance(mutation, InvalidMutation):
            outcomes[mutation_id] = mutation.error
        else:
            valid_mutations.append(mutation)

    await load_records(batch, valid_mutations)
    for mutation in valid_mutations:
        try:
            await apply_mutation(batch, mutation)
            outcomes[mutation.id] = None
        except DomainError as error:
            outcomes[mutation.id] = ErrorResponse(code=error.code, message=error.message)
    await recompute_last_visit_times(batch)
    await batch.change_log.save()
    return outcomes


async def _load_outcomes(
    session: AsyncSession, user_id: UUID, mutation_ids: list[UUID]
) -> Outcomes:
    stored_results = await session.scalars(
        select(StoredMutationResult).where(
            StoredMutationResult.user_id == user_id,
            StoredMutationResult.mutation_id.in_(mutation_ids),
        )
    )
    return {result.mutation_id: _read_stored_error(result) for result in stored_results}


def _read_stored_error(result: StoredMutationResult) -> ErrorResponse | None:
    if result.error_code is None or result.error_message is None:
        return None
    return ErrorResponse(code=ErrorCode(result.error_code), message=result.error_message)


async def _store_outcomes(session: AsyncSession, user_id: UUID, outcomes: Outcomes) -> None:
    rows = [
        {
            "user_id": user_id,
            "mutation_id": mutation_id,
            "error_code": error.code if error else None,
            "error_message": error.message if error else None,
        }
        for mutation_id, error in outcomes.items()
    ]
    await insert_rows(session, insert(StoredMutationResult), rows)


def _build_result(
    raw_id: str, mutation: Mutation | InvalidMutation, outcomes: Outcomes
) -> MutationResult:
    if isinstance(mutation, InvalidMutation):
        error = mutation.error if mutation.id is None else outcomes[mutation.id]
    else:
        error = outcomes[mutation.id]
    return MutationResult(id=raw_id, status="rejected" if error else "applied", error=error)
