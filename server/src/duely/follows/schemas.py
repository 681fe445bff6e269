from enum import StrEnum
from uuid import UUID

from duely.schemas import Page
from duely.users.schemas import Person


class Profile(Person):
    follower_count: int
    following_count: int
    public_list_count: int
    """Zero while either user blocks the other."""
    conversation_id: UUID | None
    """The caller's conversation with this user. Null before their first message."""
    is_blocked: bool
    """The caller blocks this user. A block in the other direction is not disclosed."""


class SuggestionReason(StrEnum):
    SHARED_LISTS = "shared_lists"
    FOLLOWS_YOU = "follows_you"
    FOLLOWED_BY_FOLLOWEES = "followed_by_followees"
    PUBLIC_LISTS = "public_lists"


class Suggestion(Person):
    reason: SuggestionReason
    count: int
    """The number of shared lists, followees or public lists in `reason`; 1 for `follows_you`."""


class SuggestionPage(Page[Suggestion]):
    pass
