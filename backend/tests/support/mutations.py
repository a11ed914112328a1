"""Builders for mutation payloads. Keyword arguments are the camelCase fields of the mutation."""

from uuid import uuid4

PAST_TIME = "2020-03-01T10:00:00Z"
FUTURE_TIME = "2120-03-01T10:00:00Z"
RED = "#BE2F2A"


def generate_id():
    return str(uuid4())


def build_mutation(mutation_type, record_id, /, **fields):
    return {"id": generate_id(), "type": mutation_type, "recordId": record_id, "fields": fields}


def build_visit_create(scope_id, **fields):
    defaults = {"scopeId": scope_id, "name": "Marta", "firstContactAt": "2020-01-10"}
    return build_mutation("visit.create", generate_id(), **defaults | fields)


def build_entry_create(visit_id, **fields):
    defaults = {"visitId": visit_id, "at": PAST_TIME}
    return build_mutation("journalEntry.create", generate_id(), **defaults | fields)


def build_label_create(scope_id, **fields):
    defaults = {"scopeId": scope_id, "name": "Evenings", "color": RED}
    return build_mutation("label.create", generate_id(), **defaults | fields)


def build_reminder_create(visit_id, **fields):
    defaults = {"visitId": visit_id, "fireAt": FUTURE_TIME, "deviceId": "device-1"}
    return build_mutation("reminder.create", generate_id(), **defaults | fields)
