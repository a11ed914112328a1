"""Server configuration, read from environment variables and an optional .env file."""

from typing import Literal, Self

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    smtp_host: str
    smtp_from: str = Field(pattern=r"^.+@.+$")
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    geocoder_url: HttpUrl | None = None

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
