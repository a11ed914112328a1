from sqlalchemy import text


async def find_tables_containing(engine, search_text):
    """Return the names of the tables in which any column of any row contains `search_text`."""
    table_name_query = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    matching_names = set()
    async with engine.connect() as connection:
        for table_name in await connection.scalars(table_name_query):
            rows = await connection.scalars(text(f'SELECT CAST(t AS text) FROM "{table_name}" t'))
            if any(search_text in row for row in rows):
                matching_names.add(table_name)
    return matching_names
