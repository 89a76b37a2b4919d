import json

import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from folga.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.device import sign_in_with_premium

config = schemathesis.Config.from_dict(
    {
        "seed": 20270109,
        "generation": {"mode": "all", "max-examples": 40, "database": "none"},
        "phases": {"coverage": {"enabled": False}},
    }
)
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


def test_committed_openapi_file_is_current():
    committed_document = json.loads(OPENAPI_PATH.read_text())

    assert committed_document == json.loads(render_openapi()), "run python -m folga.export_openapi"


@schema.parametrize()
@hypothesis.settings(deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_response(case, first_api):
    # A generated request may sign out or delete the account, so each one signs in again.
    device = sign_in_with_premium(first_api.client)
    # With a random epoch, every push would end at the 409 before any record is read.
    if isinstance(case.body, dict) and "records" in case.body:
        case.body["epoch"] = device.epoch

    case.call_and_validate(
        base_url=str(first_api.client.base_url),
        headers=device.auth_headers,
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
