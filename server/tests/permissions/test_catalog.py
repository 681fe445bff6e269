"""Rules for the whole schema, so that a future table or function cannot miss them."""

from sqlalchemy import text

from duely.models import Base


async def fetch_names(admin, query):
    return [row[0] for row in await admin.fetch(query)]


async def test_every_table_has_row_level_security(admin):
    unprotected_tables = await fetch_names(
        admin, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    assert unprotected_tables == ["alembic_version"]


async def test_requests_run_as_a_role_that_cannot_bypass_policies(app):
    query = "SELECT rolname, rolsuper OR rolbypassrls FROM pg_roles WHERE rolname = current_user"

    async with app.state.resources.engine.connect() as connection:
        role = (await connection.execute(text(query))).one()

    assert tuple(role) == ("duely_app", False)


async def test_pooled_connection_forgets_the_previous_user(app, maya, settings):
    user_ids = set()
    for _ in range(settings.database_pool_size):
        async with app.state.resources.engine.connect() as connection:
            user_ids.add(await connection.scalar(text("SELECT get_current_user_id()")))

    assert user_ids == {None}


async def test_definer_functions_pin_their_search_path_and_are_not_public(admin):
    unsafe_functions = await fetch_names(
        admin,
        """
        SELECT proname FROM pg_proc
        WHERE pronamespace = 'public'::regnamespace AND prosecdef AND (
            NOT 'search_path=public, pg_temp' = ANY (coalesce(proconfig, '{}'))
            OR has_function_privilege('public', oid, 'EXECUTE')
        )
        """,
    )

    assert unsafe_functions == []


async def test_every_foreign_key_has_an_index(admin):
    unindexed_keys = await fetch_names(
        admin,
        """
        SELECT conname FROM pg_constraint
        WHERE contype = 'f' AND NOT EXISTS (
            SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey)
        )
        """,
    )

    assert unindexed_keys == []


async def test_every_model_column_exists_in_the_migrated_schema(app, admin):
    migrated_columns = await fetch_names(
        admin,
        """
        SELECT table_name || '.' || column_name FROM information_schema.columns
        WHERE table_schema = 'public'
        """,
    )

    model_columns = {str(column) for table in Base.metadata.tables.values() for column in table.c}
    assert model_columns <= set(migrated_columns)
