import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from app.models import Family, JournalEntry, Label, Reminder, Visit
from tests.support.database import execute_statement


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (Visit, {"name": ""}, "ck_visits_name_length"),
        (Visit, {"lat": 91, "lng": 0}, "ck_visits_lat_range"),
        (Visit, {"lat": 1}, "ck_visits_coordinate_pair"),
        (Visit, {"deleted": True}, "ck_visits_deletion_timestamp"),
        (JournalEntry, {"publications": ["Tract"] * 21}, "ck_journal_entries_publication_count"),
        (Label, {"folded_name": "pending"}, "uq_labels_scope_id_folded_name"),
        (Label, {"color": "#000000"}, "ck_labels_labelcolor"),
        (Reminder, {"message": "x" * 121}, "ck_reminders_message_length"),
        (Family, {"invite_code": "ABC"}, "ck_families_invite_code_length"),
    ],
)
async def test_database_refuses_invalid_values(owner, engine, model, values, constraint_name):
    visit_id = await owner.create_visit()
    await owner.create_entry(visit_id)
    await owner.create_reminder(visit_id)

    with pytest.raises(IntegrityError, match=constraint_name):
        await execute_statement(engine, update(model).values(values))
