import asyncio
import re
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import literal, update

from app.models import PasswordReset
from tests.support.accounts import PASSWORD, get_error, get_retry_minutes, post_sign_in
from tests.support.database import execute_statement
from tests.support.table_scan import find_tables_containing

NEW_PASSWORD = "a different password"
UNKNOWN_EMAIL = "nobody@example.com"
INVALID_CODE_ERROR = (400, "invalid_reset_code")


async def post_request(client, email):
    return await client.post("/auth/reset-request", json={"email": email})


async def post_confirmation(client, email, reset_code, password=NEW_PASSWORD):
    body = {"email": email, "resetCode": reset_code, "password": password}
    return await client.post("/auth/reset-confirm", json=body)


def read_last_code(mailer):
    [reset_code] = re.findall(r"\b\d{8}\b", mailer.messages[-1]["body"])
    return reset_code


def build_wrong_code(reset_code):
    return f"{(int(reset_code) + 1) % 10**8:08}"


@pytest.fixture
async def reset_code(client, account, mailer):
    await post_request(client, account.email)
    return read_last_code(mailer)


async def test_code_is_mailed_to_the_normalized_email(client, account, mailer):
    await post_request(client, f" {account.email.upper()} ")

    assert [message["recipient"] for message in mailer.messages] == [account.email]


async def test_unknown_email_gets_no_mail(client, mailer):
    await post_request(client, UNKNOWN_EMAIL)

    assert mailer.messages == []


@pytest.mark.parametrize("smtp_error", [None, ConnectionRefusedError])
async def test_known_and_unknown_emails_get_the_same_response(client, account, mailer, smtp_error):
    mailer.send_mail = Mock(side_effect=smtp_error)

    known = await post_request(client, account.email)
    unknown = await post_request(client, UNKNOWN_EMAIL)

    assert known.status_code == unknown.status_code == 202
    assert (known.headers, known.content) == (unknown.headers, unknown.content)


@pytest.mark.parametrize("is_known", [True, False])
async def test_sixth_request_in_an_hour_is_rate_limited(client, account, is_known):
    email = account.email if is_known else UNKNOWN_EMAIL

    responses = [await post_request(client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert 55 < get_retry_minutes(responses[-1]) <= 60


async def test_requests_for_one_email_do_not_block_another(client, account):
    for _ in range(5):
        await post_request(client, UNKNOWN_EMAIL)

    assert (await post_request(client, account.email)).status_code == 202


async def test_code_is_not_stored_in_plain_text(engine, reset_code):
    assert await find_tables_containing(engine, reset_code) == set()


async def test_reset_replaces_the_password(client, account, reset_code):
    await post_confirmation(client, account.email, reset_code)

    assert (await post_sign_in(client, account.email, NEW_PASSWORD)).status_code == 200
    assert (await post_sign_in(client, account.email, PASSWORD)).status_code == 401


async def test_reset_revokes_existing_tokens(client, account, reset_code):
    await post_confirmation(client, account.email, reset_code)

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_reset_clears_the_sign_in_rate_limit(client, account, reset_code):
    for _ in range(11):
        await post_sign_in(client, account.email, "forgotten")

    await post_confirmation(client, account.email, reset_code)

    assert (await post_sign_in(client, account.email, NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
async def test_separators_in_the_code_are_ignored(client, account, reset_code, separator):
    typed_code = f" {reset_code[:4]}{separator}{reset_code[4:]}\n"

    assert (await post_confirmation(client, account.email, typed_code)).status_code == 204


async def test_code_is_accepted_in_the_digits_of_another_script(client, account, reset_code):
    zero = ord("\N{ARABIC-INDIC DIGIT ZERO}")
    typed_code = "".join(chr(zero + int(digit)) for digit in reset_code)

    assert (await post_confirmation(client, account.email, typed_code)).status_code == 204


async def test_only_one_of_concurrent_confirmations_succeeds(client, account, reset_code):
    responses = await asyncio.gather(
        *(post_confirmation(client, account.email, reset_code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
async def test_code_allows_five_attempts(
    client, account, reset_code, failure_count, expected_status
):
    wrong_code = build_wrong_code(reset_code)
    await asyncio.gather(
        *(post_confirmation(client, account.email, wrong_code) for _ in range(failure_count))
    )

    response = await post_confirmation(client, account.email, reset_code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 204), (10, 400)])
async def test_code_expires_after_ten_minutes(
    client, account, engine, reset_code, age_minutes, expected_status
):
    expires_at = PasswordReset.expires_at - literal(timedelta(minutes=age_minutes))
    await execute_statement(engine, update(PasswordReset).values(expires_at=expires_at))

    response = await post_confirmation(client, account.email, reset_code)

    assert response.status_code == expected_status


async def test_new_code_replaces_the_previous_code(client, account, mailer, reset_code):
    await post_request(client, account.email)

    previous = await post_confirmation(client, account.email, reset_code)
    current = await post_confirmation(client, account.email, read_last_code(mailer))

    assert (previous.status_code, current.status_code) == (400, 204)


async def test_code_is_refused_for_another_account(client, owner, reset_code):
    await post_request(client, owner.email)

    assert get_error(await post_confirmation(client, owner.email, reset_code)) == INVALID_CODE_ERROR


async def test_unknown_email_gets_the_error_of_a_wrong_code(client):
    response = await post_confirmation(client, UNKNOWN_EMAIL, "12345678")

    assert get_error(response) == INVALID_CODE_ERROR


async def test_refused_password_leaves_the_code_valid(client, account, reset_code):
    refused = await post_confirmation(client, account.email, reset_code, "short")
    accepted = await post_confirmation(client, account.email, reset_code)

    assert (refused.status_code, accepted.status_code) == (422, 204)


async def test_password_change_invalidates_the_code(client, account, reset_code):
    await account.post("/account/password", {"currentPassword": PASSWORD, "newPassword": "x" * 8})

    response = await post_confirmation(client, account.email, reset_code)

    assert get_error(response) == INVALID_CODE_ERROR
