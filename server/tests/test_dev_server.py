import os
import signal
import socket
from uuid import uuid4

import pytest

from tests.support.device import sign_in_with_premium
from tests.support.processes import (
    TIMEOUT_SECONDS,
    create_client,
    find_free_port,
    is_healthy,
    run_python,
    start_python,
    wait_until,
)


def get_database_name(database, application_name):
    query = "SELECT DISTINCT datname FROM pg_stat_activity WHERE application_name = %s"
    [(database_name,)] = database.execute(query, [application_name]).fetchall()
    return database_name


def list_database_names(database):
    return [name for (name,) in database.execute("SELECT datname FROM pg_database")]


@pytest.mark.parametrize("exit_signal", [signal.SIGINT, signal.SIGTERM], ids=["SIGINT", "SIGTERM"])
def test_temporary_server_leaves_nothing_after_a_signal(
    database, database_url, tmp_path, exit_signal
):
    port = find_free_port()
    application_name = uuid4().hex
    environment = {
        "DATABASE_URL": database_url,
        "PORT": str(port),
        "PGAPPNAME": application_name,
        "TMPDIR": str(tmp_path),
    }
    with (
        start_python("-m", "dev", "--temporary-database", environment=environment) as process,
        create_client(port) as client,
    ):
        wait_until(lambda: is_healthy(client))
        sign_in_with_premium(client).create_backup()
        database_name = get_database_name(database, application_name)

        process.send_signal(exit_signal)

        assert process.wait(TIMEOUT_SECONDS) == 0
    assert database_name not in list_database_names(database)
    assert list(tmp_path.iterdir()) == []
    with pytest.raises(ProcessLookupError):
        os.killpg(process.pid, 0)  # Signal 0 only checks that the process group exists.


def test_unreachable_database_is_reported_in_one_line():
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        environment = {
            "DATABASE_URL": f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/folga",
            "PORT": str(find_free_port()),
        }
        result = run_python("-m", "dev", "--temporary-database", environment=environment)

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot start the server. PostgreSQL at DATABASE_URL is not usable: ")


def test_port_in_use_is_reported_in_one_line(first_api, database_url):
    port = first_api.client.base_url.port
    environment = {"DATABASE_URL": database_url, "PORT": str(port)}

    result = run_python("-m", "dev", "--temporary-database", environment=environment)

    [line] = result.stderr.splitlines()
    assert line.startswith(f"Cannot start the server. PORT {port} is not available: ")


def test_browser_preview_may_send_authorized_requests(first_api):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization",
    }

    response = first_api.client.options("/entitlement", headers=headers)

    assert response.headers["Access-Control-Allow-Headers"] == "authorization"
