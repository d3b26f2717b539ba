from standlight.errors import ApiError


class InvalidCursorError(ApiError):
    status_code = 400
    code = "invalid_cursor"


class EntityNotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConcurrentInsertError(ApiError):
    status_code = 409
    code = "concurrent_insert"
