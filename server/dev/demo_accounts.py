from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.passwords import hash_password
from standlight.auth.users import find_or_create_user, find_user

DEMO_PASSWORD = "standlight"
DISPLAY_NAME_BY_EMAIL = {
    "leader@example.com": "Demo Leader",
    "singer@example.com": "Demo Singer",
    "guitarist@example.com": "Demo Guitarist",
}


async def seed_demo_accounts(session: AsyncSession) -> None:
    """Create each demo account that is missing; leave existing ones as they are."""
    for email, display_name in DISPLAY_NAME_BY_EMAIL.items():
        if await find_user(session, email):
            continue
        user = await find_or_create_user(session, email)
        user.display_name = display_name
        user.password_hash = await hash_password(DEMO_PASSWORD)
    await session.commit()
