from typing import Any

from duely.schemas import ApiModel, Timestamp

# A table row with camelCase column names.
Record = dict[str, Any]


class DeletionSummary(ApiModel):
    list_count: int
    """The lists that the user owns."""
    affected_user_count: int
    """The other users who are members of at least one of those lists."""


class AccountExport(ApiModel):
    exported_at: Timestamp
    profile: Record
    notification_prefs: Record | None
    """Null while every notification type is on by default."""
    lists: list[Record]
    """The lists that the user owns or edits."""
    memberships: list[Record]
    tasks: list[Record]
    favorites: list[Record]
    comments: list[Record]
    reactions: list[Record]
    following: list[Record]
    followers: list[Record]
    blocks: list[Record]
    conversations: list[Record]
    messages: list[Record]
    notifications: list[Record]
    reports: list[Record]
    sessions: list[Record]
    push_tokens: list[Record]
    push_intents: list[Record]
