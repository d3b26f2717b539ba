from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status

from standlight.errors import OUTAGE_ERRORS, UnauthorizedError
from standlight.realtime.service import SocketService

router = APIRouter()

# Tells the client to refresh its access token before it reconnects.
UNAUTHORIZED_CLOSE_CODE = 4401


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await SocketService(websocket).serve_socket()
    except WebSocketDisconnect:
        return
    except UnauthorizedError as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, error.code) from error
    except OUTAGE_ERRORS as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "unavailable") from error
