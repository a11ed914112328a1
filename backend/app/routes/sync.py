import asyncio
from collections.abc import AsyncIterator
from http import HTTPStatus

import anyio
from fastapi import APIRouter, Response
from sse_starlette import EventSourceResponse, ServerSentEvent

from app.routes.dependencies import AppContext, Context, CurrentPrincipal, DatabaseSession
from app.schemas.sync import PullRequest, PullResponse, PushRequest, PushResponse
from app.services import pull, push
from app.services.auth_sessions import Principal, is_session_revoked

PING_INTERVAL_SECONDS = 15
SHUTDOWN_GRACE_PERIOD_SECONDS = 1
# Event stream parsers discard an event without data.
PULL_EVENT = ServerSentEvent(event="pull", data="{}")

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_mutations(
    body: PushRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> PushResponse:
    """Apply the mutations in order. A repeated mutation id returns its stored result."""
    results = await push.push_mutations(session, principal.user_id, body.mutations)
    return PushResponse(results=results)


@router.post("/pull")
async def pull_changes(
    body: PullRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> PullResponse:
    """Return one page of changes for every scope that the user may read."""
    return await pull.pull_changes(session, principal.user_id, body.cursors)


@router.get(
    "/events",
    response_class=Response,
    responses={
        HTTPStatus.OK.value: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}
    },
)
async def stream_events(context: Context, principal: CurrentPrincipal) -> EventSourceResponse:
    """Send a `pull` event on connecting and after each commit that concerns the user."""
    shutdown_event = anyio.Event()
    return EventSourceResponse(
        generate_pull_events(context, principal, shutdown_event),
        ping=PING_INTERVAL_SECONDS,
        shutdown_event=shutdown_event,
        shutdown_grace_period=SHUTDOWN_GRACE_PERIOD_SECONDS,
    )


async def generate_pull_events(
    context: AppContext, principal: Principal, shutdown_event: anyio.Event
) -> AsyncIterator[ServerSentEvent]:
    """Yield events until the server shuts down or the token is revoked."""
    session_id = principal.auth_session_id
    with context.change_broker.subscribe({principal.user_id, session_id}) as subscription:
        shutdown_task = asyncio.create_task(shutdown_event.wait())
        shutdown_task.add_done_callback(lambda _: subscription.notify())
        try:
            # The token may have been revoked between authenticating and subscribing.
            topics = {session_id}
            while not shutdown_event.is_set():
                # The shield lets the query release its connection if the client disconnects.
                is_revoked = session_id in topics and await asyncio.shield(
                    is_session_revoked(context.database, session_id)
                )
                # After a revocation, the event makes the device pull and receive a 401.
                yield PULL_EVENT
                if is_revoked:
                    return
                topics = await subscription.receive_topics()
        finally:
            shutdown_task.cancel()
