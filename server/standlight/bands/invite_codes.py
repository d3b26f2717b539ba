import re
import secrets

INVITE_CODE_LENGTH = 8
# Without 0, 1, I, L and O, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", text.upper())
