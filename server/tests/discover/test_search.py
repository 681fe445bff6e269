import pytest

from tests.support.social import create_public_list, get_paged_values, get_values


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Молоко", "молоко"),
        ("Café", "cafe"),
        ("Cafe", "CAFÉ"),
        ("Café", "cafe\N{COMBINING ACUTE ACCENT}"),
        ("Ёлка", "елка"),
        ("Καφές", "ΚΑΦΕΣ"),
        ("Straße", "strasse"),
        ("Łódź", "lodz"),
        ("İstanbul", "istanbul"),
        ("Phở Việt", "pho viet"),
        ("مُحَمَّد", "محمد"),
        ("שָׁלוֹם", "שלום"),
        ("買い物リスト", "買い物"),
        ("장보기 목록", "목록"),
        ("Party 🎉", "🎉"),
        ("Tomás\N{RIGHT SINGLE QUOTATION MARK}s trip", "tomas's"),
        ("A week on the Camino", "  camino   week "),
        ("100% rye", "100%"),
        ("C:\\temp", "\\"),
    ],
)
async def test_search_finds_the_title(maya, jonas, title, query):
    await create_public_list(maya, title=title)
    await create_public_list(maya, title="Other")

    assert await get_values(jonas, "/discover/search", "title", query=query) == [title]


@pytest.mark.parametrize("query", ["", " ", "%", "_", "\\", "\u0301", "weekly camino"])
async def test_search_finds_nothing_for_wildcards_or_a_missing_word(maya, query):
    await create_public_list(maya, title="Weekly groceries")

    assert await get_values(maya, "/discover/search", "title", query=query) == []


async def test_search_follows_a_renamed_list(maya):
    todo_list = await create_public_list(maya, title="Before")

    await maya.patch(f"/lists/{todo_list['id']}", json={"title": "After"})

    assert await get_values(maya, "/discover/search", "title", query="after") == ["After"]


async def test_search_is_paged_newest_first(maya):
    for number in (1, 2, 3):
        await create_public_list(maya, title=f"Trip {number}")

    titles = await get_paged_values(maya, "/discover/search", "title", query="trip", limit=2)

    assert titles == ["Trip 3", "Trip 2", "Trip 1"]
