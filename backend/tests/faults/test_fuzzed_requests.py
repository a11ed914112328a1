"""No generated request causes a server error."""

import re
from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.faults.replica import Replica
from tests.faults.strategies import (
    FAMILY_SCOPE_ID,
    FUZZ_SETTINGS,
    OPENAPI,
    PERSONAL_SCOPE_ID,
    RECORD_IDS,
    TEXT,
    build_strategy,
    include_corrupted_values,
    resolve_reference,
    send_payload,
)
from tests.support.mutations import (
    build_entry_create,
    build_label_create,
    build_mutation,
    build_reminder_create,
    build_visit_create,
)

OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
    # The event stream takes no input and never ends.
    if path != "/sync/events"
]
MUTATION_SCHEMA = resolve_reference("PushRequest")["properties"]["mutations"]["items"]
MUTATION_REFERENCES = MUTATION_SCHEMA["discriminator"]["mapping"]
PATH_SEGMENTS = st.uuids().map(str) | TEXT.map(lambda text: quote(text, "", errors="surrogatepass"))


def build_body_strategy(operation):
    if "requestBody" not in operation:
        return st.none()
    return build_strategy(operation["requestBody"]["content"]["application/json"]["schema"])


async def push_payloads(account, mutations):
    response = await send_payload(account, "POST", "/sync/push", {"mutations": mutations})
    return response.raise_for_status().json()["results"]


async def create_target_records(account):
    """Create a record of each type in each scope. The last of RECORD_IDS stays unused."""
    mutations = [
        mutation | {"recordId": record_id}
        for scope_id, record_id in zip(
            [FAMILY_SCOPE_ID, PERSONAL_SCOPE_ID], RECORD_IDS, strict=False
        )
        for mutation in [
            build_label_create(scope_id),
            build_visit_create(scope_id, labelIds=[record_id]),
            build_entry_create(record_id),
            build_reminder_create(record_id),
            build_mutation("favourite.create", record_id),
        ]
    ]
    assert {result["status"] for result in await push_payloads(account, mutations)} == {"applied"}


@pytest.fixture
async def owner_with_records(owner):
    await create_target_records(owner)
    return owner


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
@FUZZ_SETTINGS
@given(data=st.data())
async def test_route_succeeds_or_returns_a_client_error(
    clear_rate_limits, owner, method, path, operation, data
):
    body = data.draw(include_corrupted_values(build_body_strategy(operation)))
    url = re.sub(r"\{\w+\}", lambda _: data.draw(PATH_SEGMENTS), path)
    await clear_rate_limits()

    response = await send_payload(owner, method, url, body)

    if not response.is_success:
        assert response.is_client_error
        assert response.json().keys() == {"code", "message"}


@pytest.mark.parametrize("mutation_type", MUTATION_REFERENCES)
@FUZZ_SETTINGS
@given(data=st.data())
async def test_every_mutation_gets_a_result(owner_with_records, mutation_type, data):
    strategy = build_strategy({"$ref": MUTATION_REFERENCES[mutation_type]})
    mutations = data.draw(st.lists(include_corrupted_values(strategy), min_size=1, max_size=5))

    assert len(await push_payloads(owner_with_records, mutations)) == len(mutations)


@FUZZ_SETTINGS
@given(mutations=st.lists(build_strategy(MUTATION_SCHEMA), min_size=10, max_size=40))
async def test_one_batch_has_the_results_of_single_pushes(create_account, mutations):
    batching_owner, other_owner = await create_account(), await create_account()
    for owner in (batching_owner, other_owner):
        await owner.create_family()
        await create_target_records(owner)

    results = await push_payloads(batching_owner, mutations)

    assert results == [(await push_payloads(other_owner, [mutation]))[0] for mutation in mutations]


@FUZZ_SETTINGS
@given(mutations=st.lists(build_strategy(MUTATION_SCHEMA), min_size=10, max_size=40))
async def test_replica_converges_after_any_batch_and_a_copy_and_move(create_account, mutations):
    owner = await create_account()
    await owner.create_family()
    await create_target_records(owner)
    replica = Replica(owner)
    await replica.pull_changes()

    await push_payloads(owner, mutations)
    await replica.assert_converges()

    await owner.dissolve_family()
    await owner.resolve_snapshot(should_copy_visits=True)
    await owner.create_family()
    await replica.assert_converges()
