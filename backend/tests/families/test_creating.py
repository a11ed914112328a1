import re

import pytest

from tests.support.accounts import get_error


async def test_creator_is_the_owner_and_only_member(owner):
    assert owner.family["ownerId"] == owner.id
    assert owner.family["members"] == [{"id": owner.id, "displayName": "Ruth"}]


async def test_invite_code_has_six_characters_of_the_alphabet(owner):
    assert re.fullmatch("[A-Z2-9]{6}", owner.family["inviteCode"])


@pytest.mark.parametrize("should_move_visits", [True, False])
async def test_new_family_has_the_default_labels(account, should_move_visits):
    await account.create_family(should_move_visits=should_move_visits)

    label_ids = await account.pull_label_ids(account.scope_id)
    assert sorted(label_ids) == ["Bible Study", "Interested", "Pending", "Publication"]


@pytest.mark.parametrize(
    ("name", "expected_status"), [("x" * 40, 200), ("x" * 41, 422), (" ", 422)]
)
async def test_family_name_has_1_to_40_characters(account, name, expected_status):
    assert (await account.post("/family", {"name": name})).status_code == expected_status


async def test_member_cannot_create_another_family(member):
    assert get_error(await member.post("/family", {"name": "Other"})) == (409, "already_in_family")
