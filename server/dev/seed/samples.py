"""The record types of the sample data. Users are named by their test login."""

from dataclasses import dataclass, field
from datetime import timedelta


@dataclass(frozen=True)
class SampleTask:
    title: str
    due_in_days: int | None = None
    assignee: str | None = None
    done: bool = False
    notes: str | None = None


@dataclass(frozen=True)
class SampleComment:
    author: str
    body: str
    age: timedelta
    liked_by: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class SampleList:
    owner: str
    title: str
    age: timedelta
    tasks: list[SampleTask]
    description: str | None = None
    deadline_in_days: int | None = None
    is_public: bool = False
    editors: list[str] = field(default_factory=list)
    favorited_by: list[str] = field(default_factory=list)
    liked_by: list[str] = field(default_factory=list)
    comments: list[SampleComment] = field(default_factory=list)
    shift_days: int = 0
    """The owner has recently moved the deadline by this many days."""


@dataclass(frozen=True)
class SampleMessage:
    sender: str
    recipient: str
    body: str
    age: timedelta
    is_read: bool = True
