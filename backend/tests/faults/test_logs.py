"""The log of the production entry point holds no user data or secret, also after errors."""

import asyncio
import re

from sqlalchemy import text

from tests.support.accounts import get_error, post_sign_in, sign_up
from tests.support.mutations import build_visit_create

# Each private value contains the marker, which URL encoding and lower-casing leave unchanged.
MARKER = "confidential"
EMAIL = f"{MARKER}@example.com"
PASSWORD = f"{MARKER} password"
ADDRESS = f"14 {MARKER} road"
NOTES = f"{MARKER} notes"


async def sign_up_with_marker(server):
    return await sign_up(server.client, f"{MARKER} name", email=EMAIL, password=PASSWORD)


def find_leaks(log, *secrets):
    return [secret for secret in (MARKER, *secrets) if secret in log]


async def test_successful_and_refused_requests_log_no_private_value(server, smtp_server, settings):
    account = await sign_up_with_marker(server)
    await account.create_visit(address=ADDRESS, notes=NOTES)
    await account.push(build_visit_create(account.scope_id, phone=NOTES))
    await account.pull()
    await account.post("/sync/pull", {"cursors": {NOTES: NOTES}})
    family = await account.create_family()
    assert (await account.post("/geocode", {"address": ADDRESS})).json()["status"] == "found"
    await post_sign_in(server.client, EMAIL, f"wrong {PASSWORD}")
    await server.client.post("/auth/reset-request", json={"email": EMAIL})
    delivery = await asyncio.to_thread(smtp_server.receive_delivery)
    [reset_code] = re.findall(r"\d{8}", delivery.message.get_content())
    confirmation = {"email": EMAIL, "resetCode": reset_code, "password": PASSWORD}
    (await server.client.post("/auth/reset-confirm", json=confirmation)).raise_for_status()
    await account.post("/auth/sign-out")

    log = await server.stop_and_read_log()

    assert '"POST /auth/sign-out HTTP/1.1" 401' in log
    jwt_secret = settings.jwt_secret.get_secret_value()
    assert find_leaks(log, account.token, reset_code, family["inviteCode"], jwt_secret) == []


async def test_mail_and_geocoder_errors_log_no_private_value(server, smtp_server, nominatim):
    account = await sign_up_with_marker(server)
    smtp_server.should_refuse_recipients = True
    nominatim.status = 503
    await server.client.post("/auth/reset-request", json={"email": EMAIL})
    await account.post("/geocode", {"address": ADDRESS})

    log = await server.stop_and_read_log()

    assert "SMTPRecipientsRefused" in log
    assert "The geocoder is unavailable: status 503" in log
    assert find_leaks(log, account.token) == []


async def test_database_error_logs_its_code_and_location_but_not_the_row(server, engine):
    account = await sign_up_with_marker(server)
    mutation = build_visit_create(account.scope_id, address=ADDRESS, notes=NOTES)
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.execute(text("ALTER TABLE visits ADD CONSTRAINT fault CHECK (false)"))
        try:
            response = await account.post("/sync/push", {"mutations": [mutation]})
        finally:
            await connection.execute(text("ALTER TABLE visits DROP CONSTRAINT fault"))

    log = await server.stop_and_read_log()

    assert get_error(response) == (500, "internal_error")
    assert "sqlstate=23514" in log
    assert "in push_mutations" in log
    assert find_leaks(log, account.token) == []
