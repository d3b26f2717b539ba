from typing import Annotated

from fastapi import APIRouter, Depends

from standlight.account.schemas import AccountUpdateRequest
from standlight.account.service import AccountService
from standlight.auth.schemas import Account
from standlight.errors import UnauthorizedError, declare_errors

router = APIRouter(tags=["account"], responses=declare_errors(UnauthorizedError))

Accounts = Annotated[AccountService, Depends()]


@router.patch("/account")
async def update_account(body: AccountUpdateRequest, accounts: Accounts) -> Account:
    return await accounts.set_display_name(body.display_name)


@router.delete("/account", status_code=204)
async def delete_account(accounts: Accounts) -> None:
    """Delete the caller's library, files, links and sessions. What their bands have stays."""
    await accounts.delete_account()
