"""The OSMP check/pay endpoint of the simulated settlement system."""

from decimal import Decimal
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Query, Response
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel, Field

from dev.environment import Environment, Fault
from dev.payments.simulators import PASSWORD, USERNAME, Simulators

settlement_router = APIRouter()


class OsmpQuery(BaseModel):
    command: Literal["check", "pay"]
    txn_id: str = Field(pattern=r"^[0-9]{1,20}$")
    account: str
    sum: Decimal = Field(decimal_places=2)


@settlement_router.get("/settlement")
async def run_osmp_command(
    query: Annotated[OsmpQuery, Query()],
    credentials: Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))],
    simulators: Simulators,
    environment: Environment,
) -> Response:
    if Fault.SETTLEMENT_OFFLINE in environment.faults:
        return Response(status_code=503)
    if credentials != HTTPBasicCredentials(username=USERNAME, password=PASSWORD):
        return Response(status_code=401)
    if query.command == "check":
        result = simulators.settlement.check_account(query.account)
    else:
        result = simulators.settlement.pay_account(query.txn_id, query.account, query.sum)
    body = f"<response><osmp_txn_id>{query.txn_id}</osmp_txn_id><result>{result}</result></response>"
    return Response(f'<?xml version="1.0" encoding="UTF-8"?>{body}', media_type="text/xml")
