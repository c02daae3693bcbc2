"""Errors that services raise. Clients translate `code`; `detail` is for developers."""

from datetime import timedelta


class DomainError(Exception):
    status_code = 400

    def __init__(self, code: str, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class InvalidInputError(DomainError):
    status_code = 400


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class UnsupportedMediaError(DomainError):
    status_code = 415


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, code: str, detail: str, *, retry_after: timedelta) -> None:
        super().__init__(code, detail)
        self.retry_after = retry_after
