"""Draws the figure of the demo projectile question."""

from itertools import pairwise

from PIL import Image, ImageDraw, ImageFont

LINE_COLOR = "#1A2151"
ACCENT_COLOR = "#94C23C"


def draw_projectile_figure() -> Image.Image:
    image = Image.new("RGB", (1800, 640), "white")
    canvas = ImageDraw.Draw(image)
    font = ImageFont.load_default(84)
    path = [(200 + 28 * step, 580 - 0.736 * step * (50 - step)) for step in range(51)]
    for dash in list(pairwise(path))[::2]:
        canvas.line(dash, LINE_COLOR, 9)
    canvas.line([(80, 580), (1720, 580)], LINE_COLOR, 9)
    canvas.line([(200, 580), (385, 337)], LINE_COLOR, 9)
    canvas.polygon([(405, 310), (340, 345), (388, 382)], LINE_COLOR)
    canvas.ellipse([(868, 88), (932, 152)], ACCENT_COLOR, LINE_COLOR, 8)
    canvas.text((210, 330), "u", LINE_COLOR, font)
    canvas.text((878, 175), "P", LINE_COLOR, font)
    return image.reduce(2)
