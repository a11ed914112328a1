"""Which users each commit notifies."""

import pytest

from dev.memory import InProcessChangeBroker
from tests.support.mutations import generate_id


class RecordingChangeBroker(InProcessChangeBroker):
    def __init__(self):
        super().__init__()
        self.topics = set()

    def notify_subscribers(self, topics):
        self.topics.update(str(topic) for topic in topics)


@pytest.fixture
def change_broker():
    return RecordingChangeBroker()


@pytest.fixture
def notified_ids(change_broker, owner, member, account):
    change_broker.topics.clear()
    return change_broker.topics


async def test_family_write_notifies_every_member(owner, member, notified_ids):
    await member.create_visit()

    assert notified_ids == {owner.id, member.id}


async def test_favourite_notifies_only_its_user(member, notified_ids):
    visit_id = await member.create_visit()
    notified_ids.clear()

    await member.apply_mutation("favourite.create", visit_id)

    assert notified_ids == {member.id}


async def test_rejected_mutation_notifies_nobody(member, notified_ids):
    await member.push_mutation("visit.restore", generate_id())

    assert notified_ids == set()


async def test_join_notifies_old_and_new_members(owner, member, account, notified_ids):
    await account.join_family(owner.family["inviteCode"], should_move_visits=False)

    assert notified_ids == {owner.id, member.id, account.id}


async def test_leave_notifies_remaining_and_former_members(owner, member, notified_ids):
    await member.leave_family(should_copy_visits=False)

    assert notified_ids == {owner.id, member.id}


async def test_dissolve_notifies_every_member(owner, member, notified_ids):
    await owner.dissolve_family()

    assert notified_ids == {owner.id, member.id}


async def test_transfer_notifies_every_member(owner, member, notified_ids):
    await owner.post("/family/transfer", {"userId": member.id})

    assert notified_ids == {owner.id, member.id}


async def test_new_invite_code_notifies_every_member(owner, member, notified_ids):
    await owner.post("/family/regenerate-code")

    assert notified_ids == {owner.id, member.id}


async def test_discarded_snapshot_notifies_its_user(owner, member, notified_ids):
    await owner.remove_member(member)
    notified_ids.clear()

    await member.resolve_snapshot(should_copy_visits=False)

    assert notified_ids == {member.id}
