from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from standlight.schemas import Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
Token = Annotated[str, Field(min_length=1, max_length=200)]


class MailRequest(Schema):
    email: EmailAddress


class LinkSignInRequest(Schema):
    token: Token


class CodeSignInRequest(Schema):
    email: EmailAddress
    code: Code


class PasswordSignInRequest(Schema):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=200)


class PasswordResetRequest(Schema):
    email: EmailAddress
    code: Code
    password: str = Field(min_length=8, max_length=200)


class RefreshTokenRequest(Schema):
    refresh_token: Token


class Account(Schema):
    id: UUID
    email: str
    display_name: str
    library_id: UUID


class Session(Schema):
    access_token: str
    refresh_token: str
    account: Account
