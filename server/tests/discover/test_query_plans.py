"""Large follow graphs are read through indexes, with a fixed number of statements."""

import json
from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.support.factories import read_json

LARGE_TABLES = {"users", "follows", "lists", "memberships", "tasks"}

# Maya follows 1,000 users and has 10,000 followers. Other follows and lists surround hers.
CREATE_GRAPH = """
    INSERT INTO users (id, auth_subject, display_name, handle)
    SELECT md5(n::text)::uuid, n, 'User ' || n, 'user' || n FROM generate_series(1, 10000) AS n;

    INSERT INTO follows (follower_id, followee_id)
    SELECT md5(n::text)::uuid, '{maya_id}'::uuid FROM generate_series(1, 10000) AS n
    UNION ALL
    SELECT '{maya_id}', md5(n::text)::uuid FROM generate_series(1, 1000) AS n
    UNION ALL
    SELECT md5(n::text)::uuid, md5(((n + step) % 10000 + 1)::text)::uuid
    FROM generate_series(1, 10000) AS n, generate_series(1, 5) AS step;

    INSERT INTO lists (id, owner_id, title, visibility, published_at)
    SELECT gen_random_uuid(), md5(n::text)::uuid, 'List ' || n,
        CASE WHEN n % 3 = 0 THEN 'public' ELSE 'private' END, now() - random() * interval '1 year'
    FROM generate_series(1, 10000) AS n;

    INSERT INTO tasks (id, list_id, title, position)
    SELECT gen_random_uuid(), id, 'Task', 1 FROM lists;
"""


@contextmanager
def record_statements(app):
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append((statement, parameters))

    engine = app.state.resources.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


def find_sequential_scans(plan):
    tables = {plan["Relation Name"]} if plan["Node Type"] == "Seq Scan" else set()
    return tables.union(*(find_sequential_scans(child) for child in plan.get("Plans", [])))


@pytest.fixture
async def large_graph(maya, admin):
    await admin.execute(CREATE_GRAPH.format(maya_id=maya.id))
    await admin.execute("VACUUM ANALYZE")
    yield
    await admin.execute("TRUNCATE users CASCADE")
    await admin.execute("ANALYZE")


async def test_large_graph_is_read_with_few_indexed_statements(app, maya, sql_as, large_graph):
    """One test covers every path, because the graph takes seconds to create."""
    # The counts include the statement that authenticates the session.
    expected_counts = {
        "/discover?limit=100": 2,
        f"/users/{maya.id}": 2,
        f"/users/{maya.id}/followers?limit=100": 3,
        f"/users/{maya.id}/following?limit=100": 3,
    }
    statement_counts, scanned_tables = {}, {}

    for path in expected_counts:
        with record_statements(app) as statements:
            read_json(await maya.get(path))
        statement, parameters = statements[-1]
        async with sql_as(maya) as connection:
            plans = await connection.fetchval(f"EXPLAIN (FORMAT JSON) {statement}", *parameters)
        statement_counts[path] = len(statements)
        scanned_tables[path] = find_sequential_scans(json.loads(plans)[0]["Plan"]) & LARGE_TABLES

    assert statement_counts == expected_counts
    assert scanned_tables == {path: set() for path in expected_counts}
