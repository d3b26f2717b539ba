from standlight.errors import ApiError


class FileNotUploadedError(ApiError):
    status_code = 404
    code = "file_not_uploaded"


class FileKindMismatchError(ApiError):
    status_code = 415
    code = "file_kind_mismatch"


class FileSizeMismatchError(ApiError):
    status_code = 422
    code = "file_size_mismatch"
