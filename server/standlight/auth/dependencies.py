from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from standlight.auth.models import User
from standlight.auth.service import AuthService
from standlight.errors import UnauthorizedError

Auth = Annotated[AuthService, Depends()]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(credentials: BearerCredentials, auth: Auth) -> User:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return await auth.authenticate_user(credentials.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
