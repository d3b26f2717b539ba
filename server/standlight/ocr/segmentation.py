"""Finds the runs of text on a page.

Tesseract's own layout analysis discards isolated letters, which most chords are, and joins the
lines of adjacent columns. It is therefore given one run at a time.
"""

from collections import defaultdict
from statistics import median

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from standlight.ocr.fragments import Fragment, create_fragment
from standlight.ocr.glyphs import Glyph, get_bounds
from standlight.ocr.preprocessing import FOREGROUND_THRESHOLD

MIN_GLYPH_PIXELS = 3
MIN_LETTER_PIXELS = 9
MAX_LETTER_HOLE_COUNT = 4
DIAGONAL_CONNECTIVITY = np.ones((3, 3), bool)

# These are multiples of the page's median glyph height.
MIN_LETTER_HEIGHT = 0.55
MIN_ISOLATED_LETTER_HEIGHT = 0.7
MAX_LETTER_HEIGHT = 5
MAX_BODY_LETTER_HEIGHT = 2.4
MAX_LETTER_WIDTH = 6
MAX_RULE_WIDTH = 0.3
MAX_WORD_GAP = 1.8
MAX_ACCENT_GAP = 0.5


def find_fragments(page: Image.Image) -> list[Fragment]:
    """Return the fragments of a prepared page from top to bottom."""
    pixels = np.asarray(page)
    labels, _ = ndimage.label(pixels < FOREGROUND_THRESHOLD, DIAGONAL_CONNECTIVITY)
    components = [
        Glyph(columns.start, rows.start, columns.stop, rows.stop, label)
        for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1)
    ]
    heights = [glyph.height for glyph in components if glyph.height >= MIN_LETTER_PIXELS]
    if not heights:
        return []
    text_height = median(heights)
    glyphs = [glyph for glyph in components if _is_text(glyph, text_height, labels)]
    groups = _attach_accents(_group_glyphs(glyphs, page, text_height), text_height)
    fragments = [create_fragment(group, pixels, labels) for group in groups]
    return sorted(fragments, key=lambda fragment: (fragment.baseline, fragment.left))


def _is_text(glyph: Glyph, text_height: float, labels: NDArray[np.integer]) -> bool:
    """Exclude noise, rules, frames, pictures and the grids of chord diagrams."""
    width, height = glyph.width / text_height, glyph.height / text_height
    if max(glyph.width, glyph.height) < MIN_GLYPH_PIXELS or height > MAX_LETTER_HEIGHT:
        return False
    if height > MAX_BODY_LETTER_HEIGHT:
        return MAX_RULE_WIDTH < width < MAX_LETTER_WIDTH and not _is_grid(glyph, labels)
    return height >= MIN_LETTER_HEIGHT or width < MAX_LETTER_WIDTH


def _is_grid(glyph: Glyph, labels: NDArray[np.integer]) -> bool:
    background = labels[glyph.top : glyph.bottom, glyph.left : glyph.right] != glyph.label
    _, region_count = ndimage.label(np.pad(background, 1, constant_values=True))
    return region_count - 1 > MAX_LETTER_HOLE_COUNT


def _group_glyphs(glyphs: list[Glyph], page: Image.Image, text_height: float) -> list[list[Glyph]]:
    """Widen the middle half of each glyph, so that it touches its neighbors but no other line."""
    bands = np.zeros((page.height, page.width), bool)
    margin = round(MAX_WORD_GAP * text_height / 2)
    for glyph in glyphs:
        rows = slice(glyph.top + glyph.height // 4, glyph.bottom - glyph.height // 4)
        bands[rows, max(0, glyph.left - margin) : glyph.right + margin] = True
    band_labels, _ = ndimage.label(bands)

    groups: defaultdict[int, list[Glyph]] = defaultdict(list)
    for glyph in glyphs:
        groups[band_labels[glyph.top + glyph.height // 2, glyph.left]].append(glyph)
    return list(groups.values())


def _attach_accents(groups: list[list[Glyph]], text_height: float) -> list[list[Glyph]]:
    """Move dots, accents and punctuation to the adjacent group of letters; drop the others."""
    letter_groups: list[list[Glyph]] = []
    accents: list[Glyph] = []
    for group in groups:
        # The comma of a title is as tall as a letter of small print.
        min_height = MIN_LETTER_HEIGHT if len(group) > 2 else MIN_ISOLATED_LETTER_HEIGHT
        if any(glyph.height >= min_height * text_height for glyph in group):
            letter_groups.append(group)
        else:
            accents += group
    if not letter_groups:
        return []

    boxes = [get_bounds(group) for group in letter_groups]
    lefts, tops, rights, bottoms = np.array([(b.left, b.top, b.right, b.bottom) for b in boxes]).T
    for accent in accents:
        horizontal_gaps = np.maximum(lefts - accent.right, accent.left - rights)
        gaps = np.maximum(horizontal_gaps, np.maximum(tops - accent.bottom, accent.top - bottoms))
        if gaps.min() <= MAX_ACCENT_GAP * text_height:
            letter_groups[gaps.argmin()].append(accent)
    return letter_groups
