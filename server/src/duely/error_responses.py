from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from duely.error_translation import translate_validation_errors
from duely.errors import (
    ApiError,
    ErrorResponse,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    RateLimitedError,
    UnauthorizedError,
)
from duely.idempotency import RepeatedRequestError

# FastAPI's only other error is 400, for a body that it cannot decode.
FRAMEWORK_ERROR_TYPES: dict[int, type[ApiError]] = {
    HTTPStatus.UNAUTHORIZED: UnauthorizedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
}


def create_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message)
    if error.field_errors:
        body.field_errors = error.field_errors
    response = JSONResponse(body.model_dump(by_alias=True, exclude_unset=True), error.status)
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, UnauthorizedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_exception_handlers(app: FastAPI) -> None:
    """Cover FastAPI's own exceptions. `duely.middleware.ErrorMiddleware` covers all others."""

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return create_error_response(
            translate_validation_errors(error.errors(), path_start_index=1)
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        error_type = FRAMEWORK_ERROR_TYPES.get(error.status_code, InvalidInputError)
        response = create_error_response(error_type(error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RepeatedRequestError)
    async def handle_repeated_request(_: Request, __: RepeatedRequestError) -> Response:
        return Response(status_code=HTTPStatus.NO_CONTENT)
