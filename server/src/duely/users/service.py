import secrets
import unicodedata

from sqlalchemy import Text, any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from duely.context import RequestContext
from duely.errors import ConflictError, FieldErrorCode, UnauthorizedError
from duely.paging import PageRequest, Paginator
from duely.sql import CURRENT_USER_ID
from duely.users.models import UserModel
from duely.users.queries import IS_NOT_BLOCKED, get_person_columns, get_user_columns
from duely.users.schemas import (
    MAX_HANDLE_LENGTH,
    HandleAvailability,
    PersonPage,
    ProfileUpdate,
    User,
)

SUGGESTION_COUNT = 3
# Sorts after every character of a handle, so `prefix + this` ends the range of a prefix.
HANDLE_RANGE_END = "~"

IS_CURRENT_USER = UserModel.id == CURRENT_USER_ID
SELECT_CURRENT_USER = select(*get_user_columns()).where(IS_CURRENT_USER)
LOCK_CURRENT_USER = select(UserModel.id).where(IS_CURRENT_USER).with_for_update(key_share=True)
UPDATE_CURRENT_USER = update(UserModel).where(IS_CURRENT_USER)
SELECT_TAKEN_HANDLES = select(UserModel.handle).where(
    UserModel.handle == any_(bindparam("handles", type_=ARRAY(Text))), ~IS_CURRENT_USER
)

# Under row-level security LIKE cannot use the index, but a range can. Ascending order puts an
# exact match first.
HANDLE_SEARCH = Paginator(
    select(*get_person_columns()).where(
        UserModel.handle >= bindparam("range_start"),
        UserModel.handle < bindparam("range_end"),
        IS_NOT_BLOCKED,
    ),
    sort_keys=(UserModel.handle,),
    page_type=PersonPage,
    descending=False,
)


async def get_current_user(connection: AsyncConnection) -> User:
    row = (await connection.execute(SELECT_CURRENT_USER)).mappings().first()
    if row is None:
        raise UnauthorizedError("the account has been deleted")
    return User.model_validate(row)


async def lock_current_user(context: RequestContext) -> None:
    """Serialize the user's writes that count against a per-user limit."""
    await context.connection.execute(LOCK_CURRENT_USER)


async def update_profile(context: RequestContext, profile: ProfileUpdate) -> User:
    if changes := profile.model_dump(exclude_unset=True):
        try:
            await context.connection.execute(UPDATE_CURRENT_USER, changes)
        except IntegrityError as error:
            raise ConflictError(
                "handle belongs to another user", field_errors={"handle": FieldErrorCode.TAKEN}
            ) from error
    return await get_current_user(context.connection)


def generate_handle_candidates(handle: str) -> list[str]:
    """Random suffixes follow the short ones, which a popular name has used up."""
    numbers = [*range(1, 10), *(100 + secrets.randbelow(9_900) for _ in range(10))]
    candidates = (f"{handle[: MAX_HANDLE_LENGTH - len(str(number))]}{number}" for number in numbers)
    return list(dict.fromkeys(candidates))


async def check_handle(context: RequestContext, handle: str) -> HandleAvailability:
    """The caller's own handle counts as available."""
    candidates = generate_handle_candidates(handle)
    taken_handles = set(
        await context.connection.scalars(SELECT_TAKEN_HANDLES, {"handles": [handle, *candidates]})
    )
    if handle not in taken_handles:
        return HandleAvailability(is_available=True, suggestions=[])
    suggestions = [candidate for candidate in candidates if candidate not in taken_handles]
    return HandleAvailability(is_available=False, suggestions=suggestions[:SUGGESTION_COUNT])


def normalize_handle_query(query: str) -> str:
    """Accept full-width characters, and the invisible ones that pasted text can contain."""
    characters = unicodedata.normalize("NFKC", query)
    text = "".join(character for character in characters if unicodedata.category(character) != "Cf")
    return text.strip().removeprefix("@").strip().lower()


async def search_users(context: RequestContext, query: str, page: PageRequest) -> PersonPage:
    prefix = normalize_handle_query(query)
    if not prefix:
        return PersonPage(items=[], next_cursor=None)
    return await HANDLE_SEARCH.fetch_page(
        context.connection, page, {"range_start": prefix, "range_end": prefix + HANDLE_RANGE_END}
    )
