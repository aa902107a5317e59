"""Server settings, read from environment variables and validated at start-up."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated, Any, Literal, cast

import phonenumbers
from flask import current_app
from pydantic import Field, ImportString, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    """Each field is the environment variable of the same name; see docs/configuration.md."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    media_directory: Path
    default_phone_region: str = "IN"
    trusted_proxy_count: int = Field(default=0, ge=0)
    database_pool_size: int = Field(default=6, ge=1)
    max_concurrent_requests: int = Field(default=400, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    email_from: str = "Chalkline <chalkline@localhost>"

    sms_gateway_url: str | None = Field(default=None, pattern=r"^https?://")
    sms_gateway_headers: dict[str, SecretStr] = Field(default_factory=dict)
    sms_gateway_format: Literal["json", "form"] = "json"
    sms_recipient_field: str = "to"
    sms_text_field: str = "text"
    sms_extra_fields: dict[str, str] = Field(default_factory=dict)

    payment_gateway_factory: ImportString[Callable[[], Any]] | None = None

    janus_url: str | None = Field(default=None, pattern=r"^https?://")
    janus_api_secret: SecretStr = SecretStr("")
    ice_server_urls: list[Annotated[str, Field(pattern=r"^(stun|turn)s?:")]] = []
    turn_secret: SecretStr = SecretStr("")

    @field_validator("janus_api_secret")
    @classmethod
    def validate_janus_secret(cls, secret: SecretStr, info: ValidationInfo) -> SecretStr:
        if info.data.get("janus_url") and not secret:
            raise ValueError("is required when JANUS_URL is set")
        return secret

    @field_validator("turn_secret")
    @classmethod
    def validate_turn_secret(cls, secret: SecretStr, info: ValidationInfo) -> SecretStr:
        urls = info.data.get("ice_server_urls", [])
        if any(url.startswith("turn") for url in urls) and not secret:
            raise ValueError("is required when ICE_SERVER_URLS has a TURN server")
        return secret

    @field_validator("default_phone_region")
    @classmethod
    def validate_phone_region(cls, region: str) -> str:
        if region not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError(f"must be an ISO 3166-1 alpha-2 code: region={region!r}")
        return region

    @field_validator("media_directory")
    @classmethod
    def resolve_media_directory(cls, directory: Path) -> Path:
        return directory.resolve()

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis keys and channels, so deployments that share Redis stay separate."""
        return f"{self.sqlalchemy_url.database}:"


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
