"""Enumerations shared by the database models and the API schemas."""

from enum import StrEnum


class VisitType(StrEnum):
    INITIAL = "initial"
    FOLLOW_UP = "followup"
    STUDY = "study"


class EntryOutcome(StrEnum):
    CONVERSATION = "conversation"
    NOT_AT_HOME = "not_at_home"


class ReminderState(StrEnum):
    SCHEDULED = "scheduled"
    FIRED = "fired"
    CANCELLED = "cancelled"


class LabelColor(StrEnum):
    RED = "#BE2F2A"
    ORANGE = "#AD470B"
    AMBER = "#8F5C00"
    OLIVE = "#58700F"
    GREEN = "#17753F"
    TEAL = "#0B7268"
    CYAN = "#0B6C8C"
    BLUE = "#1C62C4"
    INDIGO = "#5249D1"
    PURPLE = "#833BBF"
    PINK = "#B42C6E"
    SLATE = "#546277"


class RecordType(StrEnum):
    VISIT = "visit"
    JOURNAL_ENTRY = "journalEntry"
    LABEL = "label"
    FAVOURITE = "favourite"
    REMINDER = "reminder"


class SnapshotReason(StrEnum):
    REMOVED = "removed"
    DISSOLVED = "dissolved"
