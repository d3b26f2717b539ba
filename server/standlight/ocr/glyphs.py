from dataclasses import dataclass


@dataclass(frozen=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top


@dataclass(frozen=True)
class Glyph(Box):
    """A connected component of the foreground."""

    label: int


def get_bounds(glyphs: list[Glyph], margin: int = 0) -> Box:
    return Box(
        max(0, min(glyph.left for glyph in glyphs) - margin),
        max(0, min(glyph.top for glyph in glyphs) - margin),
        max(glyph.right for glyph in glyphs) + margin,
        max(glyph.bottom for glyph in glyphs) + margin,
    )
