import pytest

from folga.settings import ProductionSettings, load_settings
from tests.support.processes import run_python


@pytest.fixture
def environment(database_url, tmp_path, monkeypatch):
    variables = {
        "DATABASE_URL": database_url,
        "SESSION_SECRET": "s" * 32,
        "GOOGLE_CLIENT_IDS": "android-client, ios-client",
        "BACKUP_DIRECTORY": str(tmp_path),
        "MAIL_FROM": "folga@example.com",
        "SMTP_HOST": "127.0.0.1",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


def test_production_refuses_to_start_naming_each_missing_setting(environment):
    del environment["SESSION_SECRET"], environment["GOOGLE_CLIENT_IDS"]

    result = run_python("-m", "uvicorn", "folga.main:app", "--port=0", environment=environment)

    assert result.returncode == 3
    assert result.stderr == (
        "Cannot start the server. "
        "SESSION_SECRET: Field required; GOOGLE_CLIENT_IDS: Field required\n"
    )


def test_production_entry_point_imports_nothing_from_dev(environment):
    script = "import sys, folga.main; print('dev' in sys.modules)"

    assert run_python("-c", script, environment=environment).stdout == "False\n"


@pytest.mark.usefixtures("environment")
def test_client_ids_are_split_at_commas():
    assert load_settings(ProductionSettings).google_client_ids == ["android-client", "ios-client"]


@pytest.mark.usefixtures("environment")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", "short-secret"),
        ("GOOGLE_CLIENT_IDS", " , "),
        ("DATABASE_URL", "mysql://user:password@localhost/folga"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings(ProductionSettings)

    message = capsys.readouterr().err
    assert name in message
    assert value not in message
