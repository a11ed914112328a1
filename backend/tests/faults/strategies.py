"""Hypothesis strategies derived from openapi.json, so that new routes and fields are covered."""

import json
import os
from datetime import UTC, timedelta, timezone
from pathlib import Path

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

# Set FUZZ_EXAMPLE_COUNT for a longer run with random examples.
EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT")
FUZZ_SETTINGS = settings(
    max_examples=int(EXAMPLE_COUNT or 8),
    derandomize=EXAMPLE_COUNT is None,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

# A test replaces these placeholders with real ids. With few ids, mutations hit the same records.
ID_PREFIX = "00000000-0000-4000-8000"
RECORD_IDS = [f"{ID_PREFIX}-{index:012}" for index in range(3)]
FAMILY_SCOPE_ID = "<family scope>"
PERSONAL_SCOPE_ID = "<personal scope>"

SPECIAL_CHARACTERS = st.sampled_from("\x00\ud800\udfff\x1f\x85\u0301\u202e\ufeff\r\n\t '\"\\%_ßİ😀")
TEXT = st.lists(st.characters() | SPECIAL_CHARACTERS, max_size=12).map("".join)
TIME_ZONES = st.sampled_from([UTC, timezone(timedelta(hours=14)), timezone(timedelta(hours=-12))])
BOUNDARY_VALUES = st.sampled_from(
    ["x" * 2001, 10**400, "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "0001-01-01"]
)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXT | BOUNDARY_VALUES,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXT, values, max_size=3),
    max_leaves=4,
)
STRATEGIES_BY_FORMAT = {
    "uuid": st.sampled_from(RECORD_IDS),
    "date": st.dates().map(str),
    "date-time": st.datetimes(timezones=TIME_ZONES).map(lambda value: value.isoformat()),
    "email": st.builds("a{}@{}example.com".format, TEXT, st.just("") | TEXT),
}
STRATEGIES_BY_PROPERTY = {
    "id": st.uuids().map(str),
    "scopeId": st.sampled_from([FAMILY_SCOPE_ID, PERSONAL_SCOPE_ID, RECORD_IDS[0]]),
}


def resolve_reference(reference):
    return OPENAPI["components"]["schemas"][reference.rpartition("/")[2]]


def build_strategy(schema):
    """Return a strategy for values that have the structure of the JSON `schema`."""
    match schema:
        case {"$ref": reference}:
            return build_strategy(resolve_reference(reference))
        case {"anyOf": alternatives} | {"oneOf": alternatives}:
            return st.one_of(*map(build_strategy, alternatives))
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": format_name}:
            return STRATEGIES_BY_FORMAT[format_name]
        case {"pattern": pattern}:
            return st.from_regex(pattern)
        case {"type": "string"}:
            # "Pending" is the name of a default label.
            return st.sampled_from(["Name", "NAME", "Pending"]) | TEXT
        case {"type": "number"}:
            return st.floats(schema.get("minimum"), schema.get("maximum"))
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "null"}:
            return st.none()
        case {"type": "array"}:
            return st.lists(build_strategy(schema["items"]), max_size=4)
        case {"type": "object", "additionalProperties": dict(value_schema)}:
            keys = STRATEGIES_BY_PROPERTY["scopeId"] | TEXT
            return st.dictionaries(keys, build_strategy(value_schema), max_size=3)
        case {"type": "object"}:
            return build_object_strategy(schema)
    raise ValueError(f"Unsupported schema: {schema}")


def build_object_strategy(schema):
    optional = {
        name: STRATEGIES_BY_PROPERTY.get(name, build_strategy(property_schema))
        for name, property_schema in schema["properties"].items()
    }
    required = {name: optional.pop(name) for name in schema.get("required", [])}
    return st.fixed_dictionaries(required, optional=optional)


@st.composite
def corrupt_value(draw, value):
    """Replace `value`, or one value nested in it, with arbitrary JSON."""
    is_container = isinstance(value, dict | list) and len(value) > 0
    if not is_container or draw(st.integers(0, 4)) == 4:
        return draw(JSON_VALUES)
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    corrupted_value = value.copy()
    corrupted_value[key] = draw(corrupt_value(value[key]))
    return corrupted_value


def include_corrupted_values(strategy):
    return strategy | strategy.flatmap(corrupt_value)


async def send_payload(account, method, path, payload):
    """Send `payload` with its placeholders replaced by ids that are unique to `account`."""
    # Unlike httpx's encoder, json.dumps accepts NaN and lone surrogates.
    content = (
        json.dumps(payload)
        .replace(ID_PREFIX, account.id[: len(ID_PREFIX)])
        .replace(FAMILY_SCOPE_ID, account.scope_id)
        .replace(PERSONAL_SCOPE_ID, account.personal_scope_id)
    )
    headers = account.headers | {"Content-Type": "application/json"}
    return await account.client.request(method, path, content=content, headers=headers)
