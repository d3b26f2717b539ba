"""Checks an image or a PDF against the OCR limits, and decodes its pages."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

import pypdfium2
from PIL import Image, ImageOps, UnidentifiedImageError
from pypdfium2.raw import FPDF_PAGEOBJ_IMAGE

from standlight.files.media_types import HEADER_BYTES, match_file_type
from standlight.ocr.errors import (
    ImageTooLargeError,
    TooManyPagesError,
    UnreadableFileError,
    UnsupportedFileTypeError,
)

MAX_PAGE_COUNT = 20
MAX_PAGE_PIXELS = 50_000_000
# The long edge of an A4 page at 300 dpi. Tesseract gains nothing from more.
MAX_EDGE_PIXELS = 3508
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
PIXEL_LIMIT_MESSAGE = f"a page exceeds {MAX_PAGE_PIXELS} pixels"


def check_limits(path: Path) -> None:
    """Raise if the file has too many pages or pixels. No pixel is decoded."""
    with _convert_decoder_errors():
        if _is_pdf(path):
            _check_pdf_limits(path)
        else:
            with Image.open(path, formats=IMAGE_FORMATS) as image:
                _check_pixel_count(*image.size)


def decode_pages(path: Path) -> Iterator[Image.Image]:
    """Yield each page upright and in grayscale, at most MAX_EDGE_PIXELS long."""
    with _convert_decoder_errors():
        if _is_pdf(path):
            yield from _render_pdf(path)
        else:
            yield _decode_image(path)


def _is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        file_type = match_file_type(file.read(HEADER_BYTES))
    return file_type is not None and file_type.kind == "pdf"


def _check_pdf_limits(path: Path) -> None:
    with closing(pypdfium2.PdfDocument(path)) as document:
        if len(document) > MAX_PAGE_COUNT:
            raise TooManyPagesError(f"the PDF has {len(document)} pages, over {MAX_PAGE_COUNT}")
        for page in document:
            for image in page.get_objects(filter=[FPDF_PAGEOBJ_IMAGE]):
                _check_pixel_count(*image.get_px_size())


def _check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PAGE_PIXELS:
        raise ImageTooLargeError(PIXEL_LIMIT_MESSAGE)


def _render_pdf(path: Path) -> Iterator[Image.Image]:
    with closing(pypdfium2.PdfDocument(path)) as document:
        for page in document:
            scale = MAX_EDGE_PIXELS / max(page.get_size())
            yield page.render(scale=scale, grayscale=True).to_pil().convert("L")


def _decode_image(path: Path) -> Image.Image:
    with Image.open(path, formats=IMAGE_FORMATS) as image:
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    background = Image.new("RGBA", upright_image.size, "white")
    return Image.alpha_composite(background, upright_image).convert("L")


@contextmanager
def _convert_decoder_errors() -> Iterator[None]:
    try:
        yield
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(PIXEL_LIMIT_MESSAGE) from error
    except UnidentifiedImageError as error:
        message = f"the body is neither PDF nor one of {', '.join(IMAGE_FORMATS)}"
        raise UnsupportedFileTypeError(message) from error
    # Pillow raises SyntaxError and ValueError for some malformed chunks.
    except (pypdfium2.PdfiumError, OSError, SyntaxError, ValueError) as error:
        raise UnreadableFileError("the file is damaged, encrypted or not decodable") from error
