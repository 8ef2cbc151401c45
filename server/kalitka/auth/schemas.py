from enum import StrEnum
from typing import Annotated

from pydantic import Field

from kalitka.schemas import ApiModel, ApiRequest

SmsCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class LoginType(StrEnum):
    PHONE = "phone"
    CONTRACT = "contract"


class CodeRequest(ApiRequest):
    login: str = Field(min_length=1, max_length=64, description="A phone number or a contract number.")
    login_type: LoginType | None = Field(default=None, description="If absent, a valid phone number is a phone.")


class VerifyRequest(CodeRequest):
    code: SmsCode
    device_name: str = Field(default="", max_length=100)


class TokenResponse(ApiModel):
    token: str


class ContractCodeRequest(ApiRequest):
    contract_no: str = Field(min_length=1, max_length=64)


class JoinContractRequest(ContractCodeRequest):
    code: SmsCode
