import re

import pytest

from tests.support.accounts import get_error
from tests.support.mutations import generate_id

PUBLIC_PATHS = {
    "/health",
    "/auth/sign-up",
    "/auth/sign-in",
    "/auth/reset-request",
    "/auth/reset-confirm",
}
RESPONSE_SCHEMA_NAMES = [
    "User",
    "Family",
    "Visit",
    "JournalEntry",
    "Reminder",
    "ScopeChanges",
    "PullResponse",
    "MutationResult",
]


@pytest.fixture
def schemas(shared_app):
    return shared_app.openapi()["components"]["schemas"]


@pytest.mark.parametrize("schema_name", RESPONSE_SCHEMA_NAMES)
def test_every_response_field_is_required(schemas, schema_name):
    assert schemas[schema_name]["required"] == list(schemas[schema_name]["properties"])


def test_update_fields_are_nullable_only_where_null_is_valid(schemas):
    properties = schemas["VisitUpdateFields"]["properties"]

    assert {name for name, schema in properties.items() if "anyOf" in schema} == {
        "lat",
        "lng",
        "phone",
    }


def test_length_limits_are_published(schemas):
    name_schema = schemas["VisitCreateFields"]["properties"]["name"]

    assert (name_schema["minLength"], name_schema["maxLength"]) == (1, 80)


async def test_every_route_that_is_not_public_requires_a_token(app, client):
    paths = app.openapi()["paths"]

    for path in paths.keys() - PUBLIC_PATHS:
        for method in paths[path]:
            response = await client.request(method, re.sub(r"\{\w+\}", generate_id(), path))
            assert get_error(response) == (401, "invalid_token"), f"{method} {path}"
