from standlight.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidChallengeError(ApiError):
    status_code = 401
    code = "invalid_challenge"
