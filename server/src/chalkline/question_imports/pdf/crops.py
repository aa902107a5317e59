"""Renders areas of pages, and stacks them into one picture."""

from collections.abc import Sequence
from functools import lru_cache, reduce
from io import BytesIO

from PIL import Image, ImageChops
from PIL.WebPImagePlugin import WebPImageFile
from pypdfium2 import PdfDocument

from chalkline.images.encoding import EncodedImage
from chalkline.question_imports.pdf.geometry import Area, Box, merge_boxes

PIXELS_PER_POINT = 2
MAX_PAGE_SIDE_PIXELS = 3000
MARGIN_POINTS = 1.5
PADDING_PIXELS = 10
# Taller blank space is left out of a crop.
MAX_GAP_POINTS = 16
# Importing this plugin keeps Pillow from importing all of its plugins on the first save().
IMAGE_FORMAT = WebPImageFile.format
POSTERIZED_LEVELS = [round(value / 17) * 17 for value in range(256)]


def merge_strips(areas: Sequence[Area]) -> list[Area]:
    """Merge `areas` into horizontal strips, which within a region share their left edge."""
    strips = []
    for region in dict.fromkeys(area.region for area in areas):
        boxes = sorted((box for owner, box in areas if owner is region), key=lambda box: box.top)
        bounds = merge_boxes(boxes)
        merged = [boxes[0]]
        for box in boxes[1:]:
            if box.top - merged[-1].bottom > MAX_GAP_POINTS:
                merged.append(box)
            else:
                merged[-1] = merge_boxes([merged[-1], box])
        strips += [
            Area(region, Box(bounds.left, box.top, bounds.right, box.bottom)) for box in merged
        ]
    return strips


def stack_pictures(pictures: Sequence[Image.Image]) -> Image.Image:
    width = max(picture.width for picture in pictures) + 2 * PADDING_PIXELS
    height = sum(picture.height + PADDING_PIXELS for picture in pictures) + PADDING_PIXELS
    canvas = Image.new("RGB", (width, height), "white")
    top = PADDING_PIXELS
    for picture in pictures:
        canvas.paste(picture, (PADDING_PIXELS, top))
        top += picture.height + PADDING_PIXELS
    return canvas


def remove_color(picture: Image.Image) -> Image.Image:
    """Keep the darkest channel and stretch it, so that coloured text becomes black, not grey."""
    darkest = reduce(ImageChops.darker, picture.split())
    return darkest.point([max(0, 2 * value - 255) for value in range(256)])


def encode_text_picture(picture: Image.Image) -> EncodedImage:
    """For print, 16 levels without loss are smaller and several times faster than lossy WebP."""
    picture.thumbnail((MAX_PAGE_SIDE_PIXELS, MAX_PAGE_SIDE_PIXELS))
    posterized = picture.point(POSTERIZED_LEVELS * len(picture.getbands()))
    output = BytesIO()
    posterized.save(output, IMAGE_FORMAT, lossless=True, quality=0, method=0)
    return EncodedImage(output.getvalue(), *picture.size)


class PageRenderer:
    def __init__(self, document: PdfDocument) -> None:
        self.document = document
        self.get_page_picture = lru_cache(maxsize=2)(self.render_page)

    def render_page(self, page_index: int) -> tuple[Image.Image, float]:
        page = self.document[page_index]
        scale = min(PIXELS_PER_POINT, MAX_PAGE_SIDE_PIXELS / max(page.get_size()))
        # Annotations are left out, because a highlight or a note may mark the answer.
        picture = page.render(
            scale=scale,
            draw_annots=False,
            may_draw_forms=False,
            # Pillow shares an RGBX buffer, but copies an RGB one.
            rev_byteorder=True,
            prefer_bgrx=True,
        ).to_pil()
        page.close()
        return picture, scale

    def render_strip(self, strip: Area, masks: Sequence[Area]) -> Image.Image:
        page_picture, scale = self.get_page_picture(strip.region.page_index)
        page_box = Box(0, 0, *page_picture.size)

        def convert_to_pixels(box: Box) -> list[int]:
            return [
                round(edge) for edge in Box(*(edge * scale for edge in box)).clip_to_box(page_box)
            ]

        left, top, right, bottom = convert_to_pixels(strip.box.add_margin(MARGIN_POINTS))
        picture = page_picture.crop((left, top, max(right, left + 1), max(bottom, top + 1)))
        for mask in masks:
            if mask.region is strip.region:
                x0, y0, x1, y1 = convert_to_pixels(mask.box.add_margin(0.5))
                picture.paste("white", (x0 - left, y0 - top, x1 - left, y1 - top))
        return picture

    def render_areas(self, areas: Sequence[Area], masks: Sequence[Area]) -> Image.Image:
        return stack_pictures([self.render_strip(strip, masks) for strip in merge_strips(areas)])
