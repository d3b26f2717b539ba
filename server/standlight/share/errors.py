from standlight.errors import ApiError


class ShareLinkNotFoundError(ApiError):
    """Also covers a revoked link and an unreadable target, which a visitor must not tell apart."""

    status_code = 404
    code = "share_link_not_found"
