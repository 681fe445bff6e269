from typing import Annotated
from uuid import UUID

from pydantic import Field

from duely.schemas import OMITTED, ApiModel, Page
from duely.text import TRIMMED

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40
MAX_HANDLE_LENGTH = 20

DisplayName = Annotated[
    str, Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH), TRIMMED
]
Handle = Annotated[
    str, Field(min_length=3, max_length=MAX_HANDLE_LENGTH, pattern=r"^[a-z0-9_]+$"), TRIMMED
]


class User(ApiModel):
    id: UUID
    display_name: str
    handle: str | None
    """Null until the user completes Profile Setup."""
    avatar_url: str | None


class Person(User):
    """A user and their relation to the caller."""

    is_following: bool
    """The caller follows this user."""
    is_follower: bool
    """This user follows the caller."""


class PersonPage(Page[Person]):
    pass


class ProfileUpdate(ApiModel):
    display_name: DisplayName = OMITTED
    handle: Handle = OMITTED


class HandleAvailability(ApiModel):
    is_available: bool
    suggestions: list[str]
    """Available alternatives. Empty when the handle is available."""
