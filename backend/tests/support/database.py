from contextlib import contextmanager

from sqlalchemy import event, func, select


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL statements executed within the block."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, is_bulk):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def execute_statement(engine, statement):
    async with engine.begin() as connection:
        await connection.execute(statement)


async def select_scalar(engine, query):
    async with engine.connect() as connection:
        return await connection.scalar(query)


async def count_rows(engine, model):
    return await select_scalar(engine, select(func.count()).select_from(model))
