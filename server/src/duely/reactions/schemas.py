from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator

from duely.schemas import ApiModel, ServerEvent

ReactionValue = Literal[1, -1]


def reject_boolean(value: object) -> object:
    """`True` equals 1 in Python, so the literal type alone would accept it."""
    if isinstance(value, bool):
        raise ValueError(f"value must be 1 or -1, got {value}")
    return value


class ReactionTargetType(StrEnum):
    LIST = "list"
    COMMENT = "comment"


class ReactionUpdate(ApiModel):
    value: Annotated[ReactionValue, BeforeValidator(reject_boolean)]


class ReactionTotals(ApiModel):
    list_id: UUID
    target_type: ReactionTargetType
    target_id: UUID
    up_count: int
    down_count: int
    revision: int
    """Orders the totals of one target: the higher revision is the newer one."""


class ReactionResult(ReactionTotals):
    my_reaction: ReactionValue | None


class ReactionChanged(ReactionTotals, ServerEvent):
    """Does not name who reacted: only the target's author is told, by a notification."""

    event_name = "reaction:changed"


class ReactionSaved(ReactionResult, ServerEvent):
    """Goes to the reacting user's own devices, ahead of `reaction:changed`."""

    event_name = "reaction:saved"
