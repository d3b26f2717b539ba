"""Detects a file's type from its content. Its name and `Content-Type` are never trusted."""

import re
from pathlib import Path
from typing import NamedTuple

import aiofiles

# PDF readers accept the signature anywhere in this many leading bytes.
HEADER_BYTES = 1024


class FileType(NamedTuple):
    kind: str
    media_type: str
    signature: bytes


FILE_TYPES = [
    FileType("image", "image/jpeg", rb"\A\xff\xd8\xff"),
    FileType("image", "image/png", rb"\A\x89PNG"),
    FileType("image", "image/webp", rb"\ARIFF.{4}WEBP"),
    FileType("pdf", "application/pdf", rb"%PDF-"),
]


async def detect_file_type(path: Path) -> FileType | None:
    async with aiofiles.open(path, "rb") as file:
        return match_file_type(await file.read(HEADER_BYTES))


def match_file_type(header: bytes) -> FileType | None:
    for file_type in FILE_TYPES:
        if re.search(file_type.signature, header, re.DOTALL):
            return file_type
    return None
