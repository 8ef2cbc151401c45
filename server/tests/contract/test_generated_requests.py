"""Schemathesis generates the requests from the OpenAPI document, and `Provider` sends them in process."""

import pytest
import requests
import schemathesis
from hypothesis import given
from hypothesis import strategies as st

from tests.contract.fuzzing import build_fuzz_settings
from tests.contract.policy import get_default_caller
from tests.contract.provider import BASE_URL
from tests.contract.routes import DOCUMENTED_ROUTES, OPENAPI_DOCUMENT
from tests.contract.samples import build_sample


def has_generated_input(route):
    method, path = route.split()
    operation = OPENAPI_DOCUMENT["paths"][path][method.lower()]
    return "requestBody" in operation or any(item["in"] != "path" for item in operation.get("parameters", []))


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.mark.parametrize("route", list(filter(has_generated_input, DOCUMENTED_ROUTES)))
@build_fuzz_settings(example_count=4)
@given(data=st.data(), mode=st.sampled_from(schemathesis.GenerationMode))
async def test_generated_request_causes_no_server_error(provider, schema, route, data, mode):
    method, path = route.split()
    caller = get_default_caller(route)
    # With None they are generated too, and an unknown id ends the request at a 404.
    path_parameters = data.draw(st.sampled_from([build_sample(provider, caller, route)["path"], None]))
    case = data.draw(schema[path][method].as_strategy(mode, path_parameters=path_parameters))
    request = requests.Request(**case.as_transport_kwargs(base_url=BASE_URL)).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}

    response = await provider.send_request(caller, method, request.url, content=request.body, headers=headers)

    assert response.status_code != 500
