import pytest


@pytest.fixture
async def visit_id(account):
    """A personal visit of `account`, named Marta and first contacted on 2020-01-10."""
    return await account.create_visit(name="Marta", firstContactAt="2020-01-10")
