import json

import pytest

from tests.support.mutations import (
    build_entry_create,
    build_label_create,
    build_reminder_create,
    build_visit_create,
)


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "x" * 80, "address": "x" * 200, "notes": "x" * 2000, "phone": "1" * 40},
        {"name": "😀" * 80},
        {"notes": "e\u0301 '; DROP TABLE visits; --\r\n\t%s \\ <b>\u200f مرحبا"},
        {"lat": 0, "lng": 0},
        {"lat": -90, "lng": 180},
        {"firstContactAt": "1970-01-01", "createdAt": "2999-01-01T00:00:00Z"},
    ],
)
async def test_returns_valid_visit_fields_unchanged(account, fields):
    visit = await account.pull_record("visits", await account.create_visit(**fields))

    assert {name: visit[name] for name in fields} == fields


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " \u00a0\n"},
        {"name": "x" * 81},
        {"name": "a\x00b"},
        {"name": 1},
        {"address": "x" * 201},
        {"notes": "x" * 2001},
        {"phone": "555 CALL"},
        {"phone": "1" * 41},
        {"type": "unknown"},
        {"labelIds": ["1"]},
        {"lat": 90.1, "lng": 0},
        {"lat": 0, "lng": -180.1},
        {"lat": True, "lng": True},
        {"lat": 1},
        {"lat": 1, "lng": None},
        {"firstContactAt": "2027-02-30"},
        {"firstContactAt": "0001-01-01"},
        {"firstContactAt": 0},
        {"createdAt": "9999-12-31T23:59:59-10:00"},
        {"deleted": True},
    ],
)
async def test_rejects_invalid_visit_fields(account, fields):
    assert await account.push(build_visit_create(account.scope_id, **fields)) == [
        "validation_failed"
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "a\ud800"},
        {"phone": "\ud800"},
        {"type": "\ud800"},
        {"\ud800": 1},
        {"lat": float("nan"), "lng": 0},
        {"lat": 10**400, "lng": 0},
    ],
)
async def test_rejects_values_that_cannot_be_stored(client, account, fields):
    mutation = build_visit_create(account.scope_id)
    mutation["fields"].update(fields)
    headers = account.headers | {"Content-Type": "application/json"}

    response = await client.post(
        "/sync/push", content=json.dumps({"mutations": [mutation]}), headers=headers
    )

    assert response.json()["results"][0]["error"]["code"] == "validation_failed"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": None},
        {"name": ""},
        {"labelIds": None},
        {"lat": None},
        {"lng": 1},
        {"scopeId": "other"},
    ],
)
async def test_rejects_invalid_visit_updates(account, fields):
    visit_id = await account.create_visit(lat=1, lng=1)

    assert await account.push_mutation("visit.update", visit_id, **fields) == "validation_failed"


async def test_trims_text_before_checking_its_length(account):
    visit_id = await account.create_visit(name=f"  {'x' * 80}\n")

    assert (await account.pull_record("visits", visit_id))["name"] == "x" * 80


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("\u202a+1\u00a0(555)\u202f010\u20110199\u202c", "+1 (555) 010-0199"),
        ("\uff0b\uff18\uff11 \u0663", "+81 3"),
        ("  ", None),
    ],
)
async def test_normalizes_a_pasted_phone_number(account, phone, expected):
    visit_id = await account.create_visit(phone=phone)

    assert (await account.pull_record("visits", visit_id))["phone"] == expected


async def test_accepts_an_entry_at_every_limit(account):
    fields = {"publications": ["x" * 80] * 20, "topics": "x" * 2000, "followUpPlan": "x" * 1000}

    assert await account.push(build_entry_create(await account.create_visit(), **fields)) == [
        "applied"
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"publications": ["Tract"] * 21},
        {"publications": ["x" * 81]},
        {"publications": [" "]},
        {"publications": ["a\x00"]},
        {"topics": "x" * 2001},
        {"followUpPlan": "x" * 1001},
        {"outcome": "unknown"},
        {"at": "2027-01-08T10:00:00"},
        {"nextVisitAt": "0001-01-01T00:00:00+13:00"},
    ],
)
async def test_rejects_invalid_entry_fields(account, fields):
    mutation = build_entry_create(await account.create_visit(), **fields)

    assert await account.push(mutation) == ["validation_failed"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "x" * 24}, "applied"),
        ({"name": "x" * 25}, "validation_failed"),
        ({"name": " "}, "validation_failed"),
        ({"color": "#000000"}, "validation_failed"),
    ],
)
async def test_validates_label_fields(account, fields, expected):
    assert await account.push(build_label_create(account.scope_id, **fields)) == [expected]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"message": "x" * 120}, "applied"),
        ({"message": "x" * 121}, "validation_failed"),
        ({"deviceId": ""}, "validation_failed"),
    ],
)
async def test_validates_reminder_fields(account, fields, expected):
    mutation = build_reminder_create(await account.create_visit(), **fields)

    assert await account.push(mutation) == [expected]
