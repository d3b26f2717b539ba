import pytest
from sqlalchemy import Engine, event


@pytest.fixture
def count_queries():
    """Returns a function that awaits a request and returns the number of its SQL statements."""

    async def count_request_queries(request):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            await request
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_request_queries
