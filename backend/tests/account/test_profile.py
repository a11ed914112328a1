import pytest

from tests.support.accounts import get_error


async def patch_name(account, display_name):
    return await account.request("PATCH", "/account", {"displayName": display_name})


async def pull_author_names(account, cursors=None):
    return [entry["authorName"] for entry in await account.pull_records("journalEntries", cursors)]


async def test_rename_returns_the_user_with_the_trimmed_name(account):
    user = (await patch_name(account, "  Noémi ")).json()

    assert user["displayName"] == "Noémi"
    assert user == (await account.pull())["user"]


@pytest.mark.parametrize("display_name", ["  ", "x" * 81, "a\x00b", None])
async def test_invalid_name_is_refused(account, display_name):
    assert get_error(await patch_name(account, display_name)) == (422, "validation_failed")


async def test_rename_updates_the_member_list(owner, member):
    await patch_name(member, "Dan")

    members = (await owner.pull())["family"]["members"]
    assert [member["displayName"] for member in members] == ["Ruth", "Dan"]


async def test_rename_sends_the_family_only_the_entries_of_that_author(owner, member):
    visit_id = await owner.create_visit()
    await owner.create_entry(visit_id)
    await member.create_entry(visit_id)
    cursors = await owner.pull_cursors()

    await patch_name(member, "Dan")

    assert await pull_author_names(owner, cursors) == ["Dan"]


async def test_rename_updates_personal_entries(account):
    await account.create_entry(await account.create_visit())
    cursors = await account.pull_cursors()

    await patch_name(account, "Noémi")

    assert await pull_author_names(account, cursors) == ["Noémi"]


async def test_former_family_does_not_learn_the_new_name(owner, member):
    await member.create_entry(await owner.create_visit())
    await member.leave_family(should_copy_visits=False)

    await patch_name(member, "Dan")

    assert await pull_author_names(owner) == ["Daniel"]
