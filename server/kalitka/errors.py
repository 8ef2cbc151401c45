"""The error base class, the errors that all features share, and their HTTP handlers."""

import logging
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kalitka.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


class AppError(Exception):
    """A refusal. The app translates `code` with `details`; `message` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.details = details or {}

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=str(self), details=self.details)
        return JSONResponse(body.model_dump(mode="json"), self.status_code)


class UnauthenticatedError(AppError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(AppError):
    status_code = 405
    code = "method_not_allowed"


class BodyTooLargeError(AppError):
    status_code = 413
    code = "body_too_large"


class ValidationFailedError(AppError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"


class InternalError(AppError):
    status_code = 500
    code = "internal_error"


class FeatureUnavailableError(AppError):
    """The operator has not configured the gateway that the feature needs."""

    status_code = 409
    code = "feature_unavailable"


FRAMEWORK_ERRORS = {404: NotFoundError, 405: MethodNotAllowedError, 413: BodyTooLargeError}
GATEWAY_FAILURE_STATUS_CODES = (502, 504)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        if error.status_code in GATEWAY_FAILURE_STATUS_CODES:
            logger.warning("request failed with code=%s: %s", error.code, error)
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, issue["loc"])): issue["msg"] for issue in error.errors()}
        message = "; ".join(f"{field}: {reason}" for field, reason in fields.items())
        return ValidationFailedError(message, {"fields": fields}).to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        response = FRAMEWORK_ERRORS.get(error.status_code, ValidationFailedError)(error.detail).to_response()
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return InternalError("unexpected error; the server log has the traceback").to_response()
