"""Creates the sample data through the API, so that every rule and notification applies to it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import asyncpg
import httpx

from dev.seed.lists import PRIVATE_LISTS, PUBLIC_LISTS
from dev.seed.people import FOLLOWS, LOGINS, MESSAGES
from dev.seed.samples import SampleComment, SampleList, SampleMessage, SampleTask
from duely.chat.schemas import MessageSend
from duely.chat.service import send_message
from duely.context import Resources

SHIFT_AGE = timedelta(minutes=28)
READ_NOTIFICATION_AGE = timedelta(hours=4)

# Table, timestamp column, and the column that names the user who wrote the row.
TIMESTAMP_COLUMNS = [
    ("lists", "created_at", "owner_id"),
    ("lists", "published_at", "owner_id"),
    ("memberships", "added_at", "user_id"),
    ("follows", "created_at", "follower_id"),
    ("comments", "created_at", "author_id"),
    ("conversations", "last_message_at", "user_a_id"),
    ("messages", "created_at", "sender_id"),
    ("messages", "read_at", "sender_id"),
    ("notifications", "created_at", "actor_id"),
]


def format_date(days_from_today: int | None) -> str | None:
    if days_from_today is None:
        return None
    return (datetime.now(UTC).astimezone().date() + timedelta(days=days_from_today)).isoformat()


class Seeder:
    def __init__(
        self, client: httpx.AsyncClient, resources: Resources, admin: asyncpg.Connection
    ) -> None:
        self._client = client
        self._resources = resources
        self._admin = admin
        self._tokens: dict[str, str] = {}
        self._user_ids: dict[str, str] = {}

    async def seed_database(self) -> None:
        for login in LOGINS:
            await self._recreate_user(login)
        for follower, followee, age in FOLLOWS:
            async with self._backdate_writes(age):
                await self._request(follower, "PUT", f"/users/{self._user_ids[followee]}/follow")
        for sample in (*PRIVATE_LISTS, *PUBLIC_LISTS):
            await self._create_list(sample)
        for message in MESSAGES:
            await self._send_message(message)
        await self._admin.execute(
            "UPDATE notifications SET read_at = now()"
            " WHERE recipient_id = ANY ($1) AND created_at < now() - $2::interval",
            list(self._user_ids.values()),
            READ_NOTIFICATION_AGE,
        )

    async def _request(self, login: str, method: str, path: str, body: object = None) -> None:
        headers = {"Authorization": f"Bearer {self._tokens[login]}"}
        response = await self._client.request(method, path, json=body, headers=headers)
        if response.is_error:
            raise SystemExit(f"{method} {path} failed for {login}: {response.text}")

    @asynccontextmanager
    async def _backdate_writes(self, age: timedelta) -> AsyncIterator[None]:
        start_time = await self._admin.fetchval("SELECT now()")
        yield
        for table, column, user_column in TIMESTAMP_COLUMNS:
            await self._admin.execute(
                f"UPDATE {table} SET {column} = {column} - $1::interval"
                f" WHERE {column} >= $2 AND {user_column} = ANY ($3)",
                age,
                start_time,
                list(self._user_ids.values()),
            )

    async def _sign_in(self, login: str) -> None:
        body = {"idToken": f"dev-token:{login}", "nonce": "seed"}
        result = (await self._client.post("/auth/google", json=body)).raise_for_status().json()
        self._tokens[login] = result["token"]
        self._user_ids[login] = result["user"]["id"]

    async def _recreate_user(self, login: str) -> None:
        await self._sign_in(login)
        await self._request(login, "DELETE", "/me")
        await self._sign_in(login)
        await self._request(login, "PATCH", "/me", {"handle": login})

    def _build_task(self, task: SampleTask) -> dict[str, Any]:
        return {
            "id": str(uuid4()),
            "title": task.title,
            "notes": task.notes,
            "dueDate": format_date(task.due_in_days),
            "assigneeId": self._user_ids[task.assignee] if task.assignee else None,
            "done": task.done,
        }

    async def _create_list(self, sample: SampleList) -> None:
        list_id = str(uuid4())
        path = f"/lists/{list_id}"
        body = {
            "id": list_id,
            "title": sample.title,
            "description": sample.description,
            "deadline": format_date(sample.deadline_in_days),
            "visibility": "public" if sample.is_public else "private",
        }
        async with self._backdate_writes(sample.age):
            await self._request(sample.owner, "POST", "/lists", body)
            for editor in sample.editors:
                await self._request(sample.owner, "PUT", f"{path}/members/{self._user_ids[editor]}")
            tasks = [self._build_task(task) for task in sample.tasks]
            await self._request(sample.owner, "POST", f"{path}/tasks", {"tasks": tasks})
            for login in sample.favorited_by:
                await self._request(login, "PUT", f"{path}/favorite")
            for login in sample.liked_by:
                await self._request(login, "PUT", f"{path}/reaction", {"value": 1})

        for comment in sample.comments:
            await self._create_comment(list_id, comment)
        if sample.shift_days and sample.deadline_in_days is not None:
            deadline = format_date(sample.deadline_in_days + sample.shift_days)
            async with self._backdate_writes(SHIFT_AGE):
                await self._request(sample.owner, "PATCH", path, {"deadline": deadline})

    async def _create_comment(self, list_id: str, comment: SampleComment) -> None:
        body = {"id": str(uuid4()), "body": comment.body}
        async with self._backdate_writes(comment.age):
            await self._request(comment.author, "POST", f"/lists/{list_id}/comments", body)
            for login in comment.liked_by:
                await self._request(login, "PUT", f"/comments/{body['id']}/reaction", {"value": 1})

    async def _send_message(self, sample: SampleMessage) -> None:
        """Messages have no HTTP endpoint, so this calls the socket event's handler."""
        recipient_id = UUID(self._user_ids[sample.recipient])
        draft = MessageSend(recipient_id=recipient_id, client_id=uuid4(), body=sample.body)
        async with self._backdate_writes(sample.age):
            async with self._resources.open_context(self._tokens[sample.sender]) as context:
                message = (await send_message(context, draft)).message
            if sample.is_read:
                path = f"/conversations/{message.conversation_id}/read"
                await self._request(sample.recipient, "POST", path)
