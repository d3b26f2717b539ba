"""Recognizes a file. `python -m standlight.ocr.recognition FILE` prints the result as JSON."""

import sys
from pathlib import Path

from standlight.ocr.pages import decode_pages
from standlight.ocr.preprocessing import prepare_page
from standlight.ocr.schemas import Recognition, RecognizedPage, RecognizedWord
from standlight.ocr.segmentation import find_fragments
from standlight.ocr.tesseract import recognize_fragments

# A multiple of the font size.
BASELINE_TOLERANCE = 0.3


def recognize_file(path: Path) -> Recognition:
    pages: list[RecognizedPage] = []
    text_lines: list[str] = []
    for decoded_page in decode_pages(path):
        page = prepare_page(decoded_page)
        lines = _group_lines(recognize_fragments(find_fragments(page)))
        words = [word for line in lines for word in line]
        pages.append(RecognizedPage(width=page.width, height=page.height, words=words))
        text_lines += [" ".join(word.text for word in line) for line in lines]
    return Recognition(text="\n".join(text_lines), pages=pages)


def _group_lines(words: list[RecognizedWord]) -> list[list[RecognizedWord]]:
    """Group `words`, which are sorted by baseline, into lines that read from left to right."""
    lines: list[list[RecognizedWord]] = []
    max_baseline = -1.0
    for word in words:
        baseline = word.y + word.height
        if baseline > max_baseline:
            lines.append([])
            max_baseline = baseline + BASELINE_TOLERANCE * word.height
        lines[-1].append(word)
    return [sorted(line, key=lambda word: word.x) for line in lines]


if __name__ == "__main__":
    print(recognize_file(Path(sys.argv[1])).model_dump_json())
