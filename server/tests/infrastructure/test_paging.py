from base64 import urlsafe_b64encode

import pytest

from tests.support.factories import create_list, generate_id, read_json


async def read_all_pages(user, path, **parameters):
    pages = [read_json(await user.get(path, params=parameters))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(await user.get(path, params={**parameters, "cursor": cursor})))
    return [page["items"] for page in pages]


async def test_rows_with_equal_times_are_neither_repeated_nor_skipped(maya, jonas, admin):
    for _ in range(5):
        await create_list(maya, members=[jonas])
    await admin.execute("UPDATE notifications SET created_at = now()")

    pages = await read_all_pages(jonas, "/notifications", limit=2)

    assert [len(page) for page in pages] == [2, 2, 1]
    assert len({item["id"] for page in pages for item in page}) == 5


async def test_ascending_pages_end_without_an_empty_page(maya, create_user):
    for handle in ("sam1", "sam2", "sam3", "sam4"):
        await create_user(handle)

    pages = await read_all_pages(maya, "/users", query="sam", limit=2)

    handles = [[person["handle"] for person in page] for page in pages]
    assert handles == [["sam1", "sam2"], ["sam3", "sam4"]]


async def test_new_row_does_not_shift_the_next_page(maya, jonas):
    for title in ("First", "Second"):
        await create_list(maya, members=[jonas], title=title)
    cursor = read_json(await jonas.get("/notifications?limit=1"))["nextCursor"]
    await create_list(maya, members=[jonas], title="Third")

    next_page = read_json(await jonas.get("/notifications", params={"cursor": cursor}))

    assert [item["payload"]["listTitle"] for item in next_page["items"]] == ["First"]


@pytest.mark.parametrize(
    "cursor",
    [
        "a",
        "é",
        urlsafe_b64encode(b"[]").decode(),
        urlsafe_b64encode(f'["0001-01-01T00:00:00+23:00","{generate_id()}"]'.encode()).decode(),
    ],
    ids=["not base64", "not ascii", "no values", "time out of range"],
)
async def test_invalid_cursor_is_422(maya, cursor):
    response = await maya.get("/notifications", params={"cursor": cursor})

    assert response.json()["fieldErrors"] == {"cursor": "invalid"}
