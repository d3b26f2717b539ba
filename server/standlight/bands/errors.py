from standlight.errors import ApiError


class BandNotFoundError(ApiError):
    status_code = 404
    code = "band_not_found"


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"


class InviteNotFoundError(ApiError):
    status_code = 404
    code = "invite_not_found"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class LeaderCannotLeaveError(ApiError):
    status_code = 409
    code = "leader_cannot_leave"
