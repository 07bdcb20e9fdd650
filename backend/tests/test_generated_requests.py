import pytest
import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from app.openapi import build_openapi_document
from tests.support.network import REQUEST_TIMEOUT_SECONDS
from tests.support.shares import PROJECT_ID

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_cause_no_internal_error(
    network_client, owner_headers, share_token, operation
):
    existing_resources = {"token": share_token, "project_id": PROJECT_ID}

    @hypothesis_settings(
        derandomize=True, deadline=None, max_examples=25, suppress_health_check=list(HealthCheck)
    )
    @given(
        case=st.one_of([operation.as_strategy(mode) for mode in GenerationMode]),
        targets_existing_share=st.booleans(),
    )
    def check_request(case, targets_existing_share):
        if targets_existing_share:
            for name in existing_resources.keys() & case.path_parameters.keys():
                case.path_parameters[name] = existing_resources[name]

        response = case.call(
            base_url=str(network_client.base_url),
            headers=owner_headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

        assert response.status_code != 500

    check_request()
