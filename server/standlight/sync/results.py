"""The possible results of one pushed change."""

from typing import Literal

RefusalCode = Literal["forbidden", "not_found", "invalid", "folder_cycle"]
# "superseded": a field has a later write. "chart_superseded": the chart is such a field.
ResultCode = Literal["applied", "superseded", "chart_superseded", RefusalCode]

STATUS_BY_CODE: dict[ResultCode, int] = {
    "applied": 200,
    "superseded": 200,
    "chart_superseded": 200,
    "forbidden": 403,
    "not_found": 404,
    "invalid": 422,
    "folder_cycle": 422,
}


class ChangeRefusedError(Exception):
    """Refuses one change. The rest of its batch is still processed."""

    def __init__(self, code: RefusalCode, message: str) -> None:
        super().__init__(message)
        self.code: RefusalCode = code
