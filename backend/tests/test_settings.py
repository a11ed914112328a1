from pathlib import Path

import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from app.settings import Settings

EXAMPLE_PATH = Path(__file__).parents[1] / ".env.example"
REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://porchlight:database-password@localhost/porchlight",
    "JWT_SECRET": "s" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_FROM": "Porchlight <porchlight@example.com>",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_settings():
    return Settings(_env_file=EXAMPLE_PATH)


def test_example_file_lists_every_setting():
    assert set(dotenv_values(EXAMPLE_PATH)) == {name.upper() for name in Settings.model_fields}


def test_mail_is_encrypted_by_default():
    assert load_settings().smtp_security == "starttls"


def test_geocoder_has_no_default_url():
    assert load_settings().geocoder_url is None


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "s" * 31),
        ("SMTP_FROM", "Porchlight"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_PASSWORD", "password-without-username"),
        ("GEOCODER_URL", "nominatim.example.com"),
    ],
)
def test_invalid_setting_is_reported_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=f"(?i){name}") as error:
        load_settings()

    assert value not in str(error.value)
