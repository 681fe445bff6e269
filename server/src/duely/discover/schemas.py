from duely.lists.schemas import ListSummary
from duely.schemas import Page, Timestamp
from duely.tasks.schemas import Task
from duely.users.schemas import User


class FeedCard(ListSummary):
    owner: User
    published_at: Timestamp
    preview_tasks: list[Task]
    """The first three tasks."""


class FeedCardPage(Page[FeedCard]):
    pass
