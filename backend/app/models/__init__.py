from app.models.accounts import AuthSession, DeletedAccount, PasswordReset, RateLimitCounter, User
from app.models.base import Base
from app.models.families import Family, Snapshot
from app.models.records import Favourite, JournalEntry, Label, LabelAlias, Reminder, Visit
from app.models.sync import Change, Scope, StoredMutationResult

__all__ = [
    "AuthSession",
    "Base",
    "Change",
    "DeletedAccount",
    "Family",
    "Favourite",
    "JournalEntry",
    "Label",
    "LabelAlias",
    "PasswordReset",
    "RateLimitCounter",
    "Reminder",
    "Scope",
    "Snapshot",
    "StoredMutationResult",
    "User",
    "Visit",
]
