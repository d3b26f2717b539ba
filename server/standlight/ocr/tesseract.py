"""Runs Tesseract on fragments. Input and output are piped, so no file is written."""

import csv
import io
import os
import subprocess

from PIL import ImageOps

from standlight.ocr.fragments import Fragment
from standlight.ocr.schemas import RecognizedWord

BORDER_PIXELS = 10
# Page segmentation mode 7 reads a single line. The text is known to be dark on light.
OPTIONS = ["--psm", "7", "--dpi", "300", "-c", "tessedit_do_invert=0"]


def recognize_fragments(fragments: list[Fragment]) -> list[RecognizedWord]:
    """Return the words of `fragments` in the same order, in page coordinates."""
    if not fragments:
        return []
    return [
        _create_word(row, fragments[int(row["page_num"]) - 1])
        for row in _run_tesseract(fragments)
        if row["text"].strip()
    ]


def _run_tesseract(fragments: list[Fragment]) -> list[dict[str, str]]:
    """Pass the fragments as the pages of one TIFF file, and return the rows of the TSV output."""
    images = [ImageOps.expand(fragment.image, BORDER_PIXELS, 255) for fragment in fragments]
    tiff_file = io.BytesIO()
    images[0].save(tiff_file, "TIFF", save_all=True, append_images=images[1:])
    process = subprocess.run(
        ["tesseract", "stdin", "stdout", *OPTIONS, "tsv"],
        input=tiff_file.getvalue(),
        capture_output=True,
        check=True,
        # OpenMP threads spin while they wait, which slows concurrent jobs down.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    )
    lines = process.stdout.decode().splitlines()
    return list(csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE))


def _create_word(row: dict[str, str], fragment: Fragment) -> RecognizedWord:
    return RecognizedWord(
        text=row["text"].strip(),
        x=fragment.left + max(0, int(row["left"]) - BORDER_PIXELS),
        y=fragment.baseline - fragment.font_size,
        width=int(row["width"]),
        height=fragment.font_size,
    )
