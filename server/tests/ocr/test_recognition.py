import pytest
from PIL import ExifTags, Image, ImageChops, ImageDraw, ImageFont

from standlight.ocr.recognition import recognize_file
from tests.ocr.sheets import (
    CHORD_BY_WORD,
    FONT,
    LYRIC,
    MARGIN,
    draw_sheet,
    encode_image,
    encode_scan,
)

EXPECTED_TEXT = f"G Em D\n{LYRIC}"


@pytest.fixture
def recognize_content(tmp_path):
    def recognize_bytes(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return recognize_file(path)

    return recognize_bytes


@pytest.mark.parametrize("skew_degrees", [0, 3, -5])
def test_each_chord_box_is_above_its_word(recognize_content, skew_degrees):
    sheet = draw_sheet().rotate(skew_degrees, Image.Resampling.BICUBIC, fillcolor="white")

    [page] = recognize_content(encode_image(sheet)).pages

    boxes = {word.text: word for word in page.words}
    for word, chord in CHORD_BY_WORD.items():
        assert boxes[chord].x == pytest.approx(boxes[word].x, abs=boxes[word].height / 4)
        assert boxes[chord].y < boxes[word].y


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP", "GIF"])
def test_reads_each_image_format(recognize_content, image_format):
    assert recognize_content(encode_image(draw_sheet(), image_format)).text == EXPECTED_TEXT


def test_applies_the_exif_orientation(recognize_content):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    sideways_sheet = draw_sheet().transpose(Image.Transpose.ROTATE_90)

    assert recognize_content(encode_image(sideways_sheet, "JPEG", exif=exif)).text == EXPECTED_TEXT


def test_reads_a_page_in_shadow(recognize_content):
    sheet = draw_sheet(mode="L")
    shadow = Image.linear_gradient("L").rotate(90).resize(sheet.size).point(lambda x: 70 + x // 2)

    assert recognize_content(encode_image(ImageChops.multiply(sheet, shadow))).text == EXPECTED_TEXT


def test_reads_light_text_on_a_dark_background(recognize_content):
    sheet = draw_sheet(background="#111", foreground="#eee")

    assert recognize_content(encode_image(sheet)).text == EXPECTED_TEXT


def test_reads_text_on_a_transparent_background(recognize_content):
    sheet = draw_sheet(background=(0, 0, 0, 0), mode="RGBA")

    assert recognize_content(encode_image(sheet)).text == EXPECTED_TEXT


def test_ignores_a_frame_around_the_text(recognize_content):
    sheet = draw_sheet()
    ImageDraw.Draw(sheet).rectangle((85, 200, 1000, 500), outline="black", width=2)

    assert recognize_content(encode_image(sheet)).text == EXPECTED_TEXT


def test_reads_a_second_column_whose_lines_are_offset(recognize_content):
    sheet = draw_sheet()
    ImageDraw.Draw(sheet).text((850, 325), "That saved a wretch", "black", FONT)

    assert recognize_content(encode_image(sheet)).text == f"G Em D\nThat saved a wretch\n{LYRIC}"


def test_reads_a_superscript_as_part_of_its_chord(recognize_content):
    sheet = draw_sheet()
    position = (MARGIN + FONT.getlength("G"), 296)
    ImageDraw.Draw(sheet).text(position, "7", "black", ImageFont.load_default(28))

    assert recognize_content(encode_image(sheet)).text == f"G7 Em D\n{LYRIC}"


def test_returns_each_page_of_a_scan(recognize_content):
    scan = encode_scan([draw_sheet(), Image.new("RGB", (100, 100), "white")])

    pages = recognize_content(scan).pages

    assert [len(page.words) for page in pages] == [len(EXPECTED_TEXT.split()), 0]
