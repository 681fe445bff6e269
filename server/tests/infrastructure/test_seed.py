from dev.seed.__main__ import seed_database
from dev.seed.lists import PRIVATE_LISTS, PUBLIC_LISTS
from tests.support.factories import create_list, get_list


async def test_second_seeding_replaces_only_the_sample_data(settings, create_user, admin):
    other_user = await create_user("other")
    other_list = await create_list(other_user)
    await seed_database(settings)

    await seed_database(settings)

    sample_count = len(PRIVATE_LISTS) + len(PUBLIC_LISTS)
    assert await admin.fetchval("SELECT count(*) FROM lists") == sample_count + 1
    assert await get_list(other_user, other_list) == other_list
