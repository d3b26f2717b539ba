"""Draws chord sheets for Tesseract to read."""

import io

from PIL import Image, ImageDraw, ImageFont

FONT = ImageFont.load_default(40)
MARGIN = 100
LYRIC = "Amazing grace how sweet the sound"
CHORD_BY_WORD = {"Amazing": "G", "sweet": "Em", "sound": "D"}


def draw_sheet(background="white", foreground="black", mode="RGB"):
    image = Image.new(mode, (1400, 1000), background)
    canvas = ImageDraw.Draw(image)
    for word, chord in CHORD_BY_WORD.items():
        x = MARGIN + FONT.getlength(LYRIC[: LYRIC.index(word)])
        canvas.text((x, 300), chord, foreground, FONT)
    canvas.text((MARGIN, 350), LYRIC, foreground, FONT)
    return image


def encode_image(image, image_format="PNG", **options):
    file = io.BytesIO()
    image.save(file, image_format, **options)
    return file.getvalue()


def encode_scan(images):
    return encode_image(images[0], "PDF", save_all=True, append_images=images[1:])
