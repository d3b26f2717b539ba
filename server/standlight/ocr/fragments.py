"""Copies a run of glyphs out of its page, in the form that Tesseract reads best."""

from dataclasses import dataclass
from statistics import median_high, median_low

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from standlight.ocr.glyphs import Glyph, get_bounds

ASCENT_PER_FONT_SIZE = 0.72
ANTIALIASING_PIXELS = 2

# These are multiples of the height of a capital letter.
MIN_SUPERSCRIPT_RISE = 0.38
MIN_SUPERSCRIPT_HEIGHT = 0.45
MIN_SUPERSCRIPT_WIDTH = 0.33
MAX_SUPERSCRIPT_GAP = 0.3


@dataclass(frozen=True)
class Fragment:
    """Words on one baseline with no wide gap between them. `image` shows nothing else."""

    image: Image.Image
    left: int
    baseline: int
    font_size: int


def create_fragment(
    glyphs: list[Glyph], pixels: NDArray[np.uint8], labels: NDArray[np.integer]
) -> Fragment:
    box = get_bounds(glyphs, ANTIALIASING_PIXELS)
    region = np.s_[box.top : box.bottom, box.left : box.right]

    def copy_glyphs(selection: set[Glyph]) -> NDArray[np.uint8]:
        mask = np.isin(labels[region], [glyph.label for glyph in selection])
        dilated_mask = ndimage.binary_dilation(mask, iterations=ANTIALIASING_PIXELS)
        return np.where(dilated_mask, pixels[region], 255).astype(np.uint8)

    baseline, ascent = _measure_line(glyphs)
    superscripts = _find_superscripts(glyphs, baseline, ascent)
    image = copy_glyphs(set(glyphs) - superscripts)
    if superscripts:
        # Tesseract reads a raised 7 as an apostrophe, so superscripts move down to the baseline.
        rise = baseline - median_high(glyph.bottom for glyph in superscripts)
        lowered_image = ndimage.shift(copy_glyphs(superscripts), (rise, 0), order=0, cval=255)
        image = np.minimum(image, lowered_image)
    font_size = round(ascent / ASCENT_PER_FONT_SIZE)
    return Fragment(Image.fromarray(image), box.left, baseline, font_size)


def _measure_line(glyphs: list[Glyph]) -> tuple[int, int]:
    """Return the baseline, and the height above it of the tallest letter."""
    tallest = max(glyphs, key=lambda glyph: glyph.height)
    letters = [
        glyph
        for glyph in glyphs
        if glyph.height >= tallest.height / 2
        and tallest.bottom - glyph.bottom < MIN_SUPERSCRIPT_RISE * tallest.height
    ]
    baseline = median_low(letter.bottom for letter in letters)
    return baseline, max(min(letter.height, baseline - letter.top) for letter in letters)


def _find_superscripts(glyphs: list[Glyph], baseline: int, ascent: int) -> set[Glyph]:
    """Find raised glyphs that are larger than quotation marks, and their raised neighbors."""
    letters = [
        glyph
        for glyph in glyphs
        if baseline - glyph.bottom >= MIN_SUPERSCRIPT_RISE * ascent
        and glyph.height >= MIN_SUPERSCRIPT_HEIGHT * ascent
        and glyph.width >= MIN_SUPERSCRIPT_WIDTH * ascent
    ]
    return {
        glyph
        for letter in letters
        for glyph in glyphs
        if baseline - glyph.bottom >= MIN_SUPERSCRIPT_RISE / 2 * ascent
        and max(glyph.left - letter.right, letter.left - glyph.right) < MAX_SUPERSCRIPT_GAP * ascent
    }
