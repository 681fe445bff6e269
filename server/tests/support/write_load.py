import asyncio
from collections import Counter

import httpx

from tests.support.factories import generate_id
from tests.support.processes import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS, wait_until

WRITER_COUNT = 4


class WriteLoad:
    """Concurrent writers that add tasks and, like the app, retry each until it is acknowledged."""

    def __init__(self, user, todo_list):
        self.acknowledged_ids = []
        self.failures = Counter()
        """The number of failed attempts by HTTP status. None counts those without a response."""
        self._user = user
        self._path = f"/lists/{todo_list['id']}/tasks"
        self._is_stopping = False

    async def __aenter__(self):
        self._writers = asyncio.gather(*(self._run_writer() for _ in range(WRITER_COUNT)))
        await self.wait_for_writes()
        return self

    async def __aexit__(self, *_):
        self._is_stopping = True
        await asyncio.wait_for(self._writers, TIMEOUT_SECONDS)

    async def wait_for_writes(self, write_count=20):
        expected_count = len(self.acknowledged_ids) + write_count

        async def has_written():
            return len(self.acknowledged_ids) >= expected_count

        await wait_until(has_written)

    async def wait_for_failures(self):
        async def has_failed():
            return self.failures.total() >= WRITER_COUNT

        await wait_until(has_failed)

    async def _run_writer(self):
        while not self._is_stopping:
            task_id = generate_id()
            while not await self._send_task(task_id):  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
            self.acknowledged_ids.append(task_id)

    async def _send_task(self, task_id):
        body = {"tasks": [{"id": task_id, "title": "Milk"}]}
        try:
            response = await self._user.post(
                self._path, json=body, headers={"Idempotency-Key": task_id}
            )
        except httpx.TransportError:
            self.failures[None] += 1
            return False
        if response.is_error:
            self.failures[response.status_code] += 1
        return response.is_success
