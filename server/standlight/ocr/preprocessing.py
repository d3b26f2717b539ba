"""Turns a photo or a scan into level, dark text on a white background."""

import numpy as np
from PIL import Image, ImageFilter, ImageOps, ImageStat

# Pixels darker than this are foreground once the background is white.
FOREGROUND_THRESHOLD = 160
# Smaller pages are enlarged, so that thin strokes survive the threshold.
MIN_EDGE_PIXELS = 2800
BACKGROUND_REDUCTION = 8
BACKGROUND_FILTER_SIZE = 5
SKEW_REDUCTION = 4
MAX_SKEW_DEGREES = 10
SKEW_STEP_DEGREES = 0.1


def prepare_page(page: Image.Image) -> Image.Image:
    if max(page.size) < MIN_EDGE_PIXELS:
        page = ImageOps.scale(page, MIN_EDGE_PIXELS / max(page.size))
    if _has_light_text(page):
        page = ImageOps.invert(page)
    page = _remove_background(page)
    return page.rotate(_estimate_skew(page), Image.Resampling.BICUBIC, expand=True, fillcolor=255)


def _has_light_text(page: Image.Image) -> bool:
    """Detect a dark-mode screenshot, whose text raises the mean above the local median."""
    sample = page.reduce(BACKGROUND_REDUCTION)
    background = sample.filter(ImageFilter.MedianFilter(2 * BACKGROUND_FILTER_SIZE + 1))
    background_level = ImageStat.Stat(background).mean[0]
    return background_level < min(FOREGROUND_THRESHOLD, ImageStat.Stat(sample).mean[0])


def _remove_background(page: Image.Image) -> Image.Image:
    """Divide by the local brightness of the paper, which removes shadows and tints."""
    background = (
        page.reduce(BACKGROUND_REDUCTION)
        .filter(ImageFilter.MaxFilter(BACKGROUND_FILTER_SIZE))
        .filter(ImageFilter.MinFilter(BACKGROUND_FILTER_SIZE))
        .resize(page.size, Image.Resampling.BILINEAR)
    )
    ratios = np.asarray(page, np.float32) / np.maximum(np.asarray(background), 1)
    return ImageOps.autocontrast(Image.fromarray((np.minimum(ratios, 1) * 255).astype(np.uint8)))


def _estimate_skew(page: Image.Image) -> float:
    """Return the rotation in degrees that gives the lines of text their sharpest edges."""
    rows, columns = np.nonzero(np.asarray(page.reduce(SKEW_REDUCTION)) < FOREGROUND_THRESHOLD)
    if rows.size == 0:
        return 0

    def measure_sharpness(degrees: float) -> int:
        levelled_rows = np.rint(rows - columns * np.tan(np.radians(degrees))).astype(int)
        pixel_counts = np.bincount(levelled_rows - levelled_rows.min())
        return int(np.square(np.diff(pixel_counts, prepend=0, append=0)).sum())

    step_count = round(MAX_SKEW_DEGREES / SKEW_STEP_DEGREES)
    steps = sorted(range(-step_count, step_count + 1), key=abs)
    return max((step * SKEW_STEP_DEGREES for step in steps), key=measure_sharpness)
