"""Draws slides, and encodes small video and audio files."""

import math
from array import array
from functools import cache
from io import BytesIO
from pathlib import Path

import av
from PIL import Image, ImageDraw, ImageFont

from dev.demo.figures import ACCENT_COLOR

FONT_DIRECTORY = Path(__file__).parents[3] / "assets" / "fonts"
SLIDE_WIDTH, SLIDE_HEIGHT = 640, 360
SAMPLE_RATE = 8000


@cache
def load_font(weight: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"BricolageGrotesque-{weight}.ttf", size)


def draw_slide(caption: str, lines: list[str], background: str) -> Image.Image:
    """The first of `lines` is the heading."""
    heading, *points = lines
    slide = Image.new("RGB", (SLIDE_WIDTH, SLIDE_HEIGHT), background)
    canvas = ImageDraw.Draw(slide, "RGBA")
    canvas.ellipse([(450, -110), (770, 210)], outline=(255, 255, 255, 20), width=40)
    canvas.text((44, 40), caption.upper(), "#DFFFA0", load_font("SemiBold", 20))
    canvas.text((44, 76), heading, "white", load_font("Bold", 46))
    canvas.rounded_rectangle([(44, 146), (124, 152)], 3, ACCENT_COLOR)
    for index, point in enumerate(points):
        canvas.text((44, 184 + 44 * index), point, "white", load_font("Regular", 26))
    return slide


def encode_video(slides: list[Image.Image], seconds_per_slide: int) -> bytes:
    """Return an H.264 MP4 with one frame per second."""
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        options = {"preset": "ultrafast", "g": str(seconds_per_slide), "threads": "1"}
        stream = container.add_stream("h264", rate=1, options=options)
        stream.cctx.width, stream.cctx.height = slides[0].size
        for slide_index, slide in enumerate(slides):
            frame = av.VideoFrame.from_image(slide).reformat(format="yuv420p")
            for second in range(seconds_per_slide):
                frame.pts = slide_index * seconds_per_slide + second
                container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def encode_tones(frequencies: list[int], duration_seconds: int) -> bytes:
    """Return an MP3 of sine waves sounding together."""
    amplitude = 12_000 / len(frequencies)
    samples = array("h")
    for index in range(SAMPLE_RATE):
        angle = math.tau * index / SAMPLE_RATE
        samples.append(round(amplitude * sum(math.sin(angle * hertz) for hertz in frequencies)))

    output = BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream("mp3", rate=SAMPLE_RATE, layout="mono")
        for second in range(duration_seconds):
            frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
            frame.planes[0].update(samples.tobytes())
            frame.sample_rate = SAMPLE_RATE
            frame.pts = second * SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def encode_png(picture: Image.Image) -> bytes:
    output = BytesIO()
    picture.save(output, "PNG")
    return output.getvalue()
