from standlight.errors import ApiError


class TooManyPagesError(ApiError):
    status_code = 413
    code = "ocr_too_many_pages"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "ocr_image_too_large"


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class UnreadableFileError(ApiError):
    status_code = 422
    code = "ocr_unreadable_file"


class RecognitionTimeoutError(ApiError):
    status_code = 504
    code = "ocr_timeout"
