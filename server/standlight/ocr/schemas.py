from standlight.schemas import Schema


class RecognizedWord(Schema):
    """A word's box in pixels. Its bottom edge is the baseline and `height` is the font size."""

    text: str
    x: int
    y: int
    width: int
    height: int


class RecognizedPage(Schema):
    """A page after scaling and straightening, with the origin at the top left."""

    width: int
    height: int
    words: list[RecognizedWord]


class Recognition(Schema):
    text: str
    pages: list[RecognizedPage]
