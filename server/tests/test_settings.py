import pytest

from kalitka.commands import load_settings
from kalitka.config import ApiSettings, MediaSettings

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql:///kalitka",
    "KALITKA_SECRET_KEY": "k" * 32,
    "KALITKA_PUBLIC_URL": "https://api.example.com",
    "KALITKA_MEDIA_NODE_NAME": "media-1",
    "KALITKA_MEDIA_BIND_ADDRESS": "127.0.0.1",
}


@pytest.fixture(autouse=True)
def set_valid_variables(monkeypatch):
    for name, value in VALID_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("settings_type", "name", "value"),
    [
        (ApiSettings, "DATABASE_URL", "mysql:///kalitka"),
        (ApiSettings, "KALITKA_SECRET_KEY", "short"),
        (ApiSettings, "KALITKA_PUBLIC_URL", "api.example.com"),
        (ApiSettings, "KALITKA_PHONE_REGIONS", '["ru"]'),
        (ApiSettings, "KALITKA_SUPPORT_PHONE", "8 800 KALITKA"),
        (MediaSettings, "KALITKA_MEDIA_BIND_ADDRESS", "0.0.0.0"),
    ],
)
def test_invalid_variable_exits_with_its_name(monkeypatch, capsys, settings_type, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings(settings_type)

    assert capsys.readouterr().err.startswith(f"{name}: ")


def test_list_that_is_not_json_exits_with_its_field_name(monkeypatch, capsys):
    monkeypatch.setenv("KALITKA_PHONE_REGIONS", "RU")

    with pytest.raises(SystemExit):
        load_settings(ApiSettings)

    assert "phone_regions" in capsys.readouterr().err


@pytest.mark.parametrize(
    ("text", "expected"), [("8 (800) 555-01-00", "88005550100"), ("+7 495 555-01-00", "+74955550100"), ("0611", "0611")]
)
def test_support_phone_loses_its_separators(monkeypatch, text, expected):
    monkeypatch.setenv("KALITKA_SUPPORT_PHONE", text)

    assert load_settings(ApiSettings).support_phone == expected


def test_public_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("KALITKA_PUBLIC_URL", "https://api.example.com/")

    assert load_settings(ApiSettings).public_url == "https://api.example.com"
