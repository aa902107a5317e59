"""Draws the figure of the demo projectile question."""

from itertools import pairwise

from PIL import Image, ImageDraw, ImageFont

INK = "#1A2151"
ACCENT = "#94C23C"


def draw_projectile_figure() -> Image.Image:
    image = Image.new("RGB", (1800, 640), "white")
    canvas = ImageDraw.Draw(image)
    font = ImageFont.load_default(84)
    path = [(200 + 28 * step, 580 - 0.736 * step * (50 - step)) for step in range(51)]
    for dash in list(pairwise(path))[::2]:
        canvas.line(dash, INK, 9)
    canvas.line([(80, 580), (1720, 580)], INK, 9)
    canvas.line([(200, 580), (385, 337)], INK, 9)
    canvas.polygon([(405, 310), (340, 345), (388, 382)], INK)
    canvas.ellipse([(868, 88), (932, 152)], ACCENT, INK, 8)
    canvas.text((210, 330), "u", INK, font)
    canvas.text((878, 175), "P", INK, font)
    return image.reduce(2)
