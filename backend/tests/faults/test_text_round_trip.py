"""Text comes back unchanged, apart from trimming."""

from hypothesis import example, given
from hypothesis import strategies as st

from app.limits import MAX_LABEL_NAME_LENGTH
from tests.faults.replica import Replica
from tests.faults.strategies import FUZZ_SETTINGS

# Unicode's White_Space property. Python's str.strip would also remove U+001C to U+001F.
WHITESPACE = "".join(
    character
    for character in map(chr, range(0x3001))
    if character.isspace() and not "\x1c" <= character <= "\x1f"
)
VALID_TEXT = st.text(
    st.characters(codec="utf-8", exclude_characters="\x00"), max_size=MAX_LABEL_NAME_LENGTH
).filter(lambda text: text.strip(WHITESPACE))
SPECIAL_TEXT = " e\u0301 \ufb01 '\"\\%_\r\n<b>😀\u202e "


def build_text_fields(text):
    """Return the text fields of each record type, all set to `text`."""
    return {
        "visit": {"name": text, "address": text, "notes": text},
        "journalEntry": {"topics": text, "followUpPlan": text, "publications": [text]},
        "label": {"name": text},
        "reminder": {"message": text, "deviceId": text, "localNotificationId": text},
    }


async def create_records(account, text):
    fields = build_text_fields(text)
    visit_id = await account.create_visit(**fields["visit"])
    return {
        "visit": visit_id,
        "journalEntry": await account.create_entry(visit_id, **fields["journalEntry"]),
        "label": await account.create_label(**fields["label"]),
        "reminder": await account.create_reminder(visit_id, **fields["reminder"]),
    }


async def assert_records_hold_text(account, record_ids, text):
    records = await Replica(account).pull_changes()
    for record_type, expected_fields in build_text_fields(text.strip(WHITESPACE)).items():
        record = records[account.scope_id, record_type, record_ids[record_type]]
        assert {name: record[name] for name in expected_fields} == expected_fields


@FUZZ_SETTINGS
@given(text=VALID_TEXT)
@example(text=SPECIAL_TEXT)
async def test_created_records_keep_their_text(create_account, text):
    account = await create_account()
    record_ids = await create_records(account, text)

    await assert_records_hold_text(account, record_ids, text)


@FUZZ_SETTINGS
@given(text=VALID_TEXT)
@example(text=SPECIAL_TEXT)
async def test_updated_records_keep_their_text(create_account, text):
    account = await create_account()
    record_ids = await create_records(account, "Initial text")

    for record_type, fields in build_text_fields(text).items():
        await account.apply_mutation(f"{record_type}.update", record_ids[record_type], **fields)

    await assert_records_hold_text(account, record_ids, text)


@FUZZ_SETTINGS
@given(text=VALID_TEXT)
@example(text=SPECIAL_TEXT)
async def test_user_and_family_keep_their_names(create_account, text):
    account = await create_account()
    await account.request("PATCH", "/account", {"displayName": text})
    await account.post("/family", {"name": text})

    state = await account.pull()

    assert state["user"]["displayName"] == state["family"]["name"] == text.strip(WHITESPACE)
