from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.routes.dependencies import CurrentPrincipal, DatabaseSession
from app.schemas.families import (
    CopyChoiceRequest,
    CreateFamilyRequest,
    Family,
    JoinedFamily,
    JoinFamilyRequest,
    TransferOwnershipRequest,
)
from app.services.families import administration, joining, leaving, snapshots

router = APIRouter(prefix="/family", tags=["family"])


@router.post("")
async def create_family(
    body: CreateFamilyRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> JoinedFamily:
    return await joining.create_family(
        session, principal.user_id, name=body.name, should_move_visits=body.should_move_visits
    )


@router.post("/join")
async def join_family(
    body: JoinFamilyRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> JoinedFamily:
    return await joining.join_family(
        session,
        principal.user_id,
        invite_code=body.invite_code,
        should_move_visits=body.should_move_visits,
    )


@router.post("/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_family(
    body: CopyChoiceRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> None:
    await leaving.leave_family(
        session, principal.user_id, should_copy_visits=body.should_copy_visits
    )


@router.delete("/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    member_id: Annotated[UUID, Path(alias="userId")],
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> None:
    await leaving.remove_member(session, principal.user_id, member_id)


@router.post("/regenerate-code")
async def regenerate_invite_code(session: DatabaseSession, principal: CurrentPrincipal) -> Family:
    return await administration.regenerate_invite_code(session, principal.user_id)


@router.post("/transfer")
async def transfer_ownership(
    body: TransferOwnershipRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> Family:
    return await administration.transfer_ownership(session, principal.user_id, body.user_id)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def dissolve_family(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    await leaving.dissolve_family(session, principal.user_id)


@router.post("/snapshots/{snapshotId}/resolve", status_code=HTTPStatus.NO_CONTENT)
async def resolve_snapshot(
    snapshot_id: Annotated[UUID, Path(alias="snapshotId")],
    body: CopyChoiceRequest,
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> None:
    await snapshots.resolve_snapshot(
        session, principal.user_id, snapshot_id, should_copy_visits=body.should_copy_visits
    )
