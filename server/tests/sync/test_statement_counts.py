from tests.support.statement_counts import count_push_statements, count_status_statements


def test_push_of_500_uses_as_many_statements_as_one_of_5(owner_client, pool):
    small_count = count_push_statements(owner_client, pool, change_count=5)

    assert count_push_statements(owner_client, pool, change_count=500) == small_count


def test_status_of_200_properties_uses_as_many_statements_as_that_of_1(owner_client):
    small_count = count_status_statements(owner_client, property_count=1)

    assert count_status_statements(owner_client, property_count=200) == small_count
