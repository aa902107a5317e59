"""Reads the format, duration and thumbnail of an uploaded file."""

from pathlib import Path
from typing import NamedTuple

import av
from av.container import InputContainer
from av.stream import Disposition
from PIL import ExifTags, Image

from chalkline.content.models import ContentKind
from chalkline.core.errors import InvalidInputError
from chalkline.images.encoding import MAX_PIXEL_COUNT, decode_image, encode_image

THUMBNAIL_SIZE = (480, 480)
# Recordings often open on a blank frame.
THUMBNAIL_POSITION_RATIO = 0.1
MEDIA_ERRORS = (av.FFmpegError, InvalidInputError, ValueError)


class MediaFormat(NamedTuple):
    mime_type: str
    file_extension: str


class MediaMetadata(NamedTuple):
    duration_seconds: float | None = None
    thumbnail: bytes | None = None


# The keys are the first names of FFmpeg's demuxers.
VIDEO_FORMATS = {
    "mov": MediaFormat("video/mp4", "mp4"),
    "matroska": MediaFormat("video/webm", "webm"),
}
AUDIO_FORMATS = {
    "mov": MediaFormat("audio/mp4", "m4a"),
    "matroska": MediaFormat("audio/webm", "webm"),
    "mp3": MediaFormat("audio/mpeg", "mp3"),
    "aac": MediaFormat("audio/aac", "aac"),
    "wav": MediaFormat("audio/wav", "wav"),
    "flac": MediaFormat("audio/flac", "flac"),
    "ogg": MediaFormat("audio/ogg", "ogg"),
}


def open_container(path: Path) -> InputContainer:
    # The whitelists exclude playlist formats, which make FFmpeg open other files and URLs.
    options = {
        "format_whitelist": ",".join(VIDEO_FORMATS | AUDIO_FORMATS),
        "protocol_whitelist": "file",
        "max_pixels": str(MAX_PIXEL_COUNT),
    }
    return av.open(path, "r", options=options)


def decode_video_frame(container: InputContainer) -> av.VideoFrame | None:
    for stream in container.streams.video:
        # The cover picture of an audio file is also a video stream.
        if not stream.disposition & Disposition.attached_pic:
            return next(container.decode(stream), None)
    return None


def decode_audio_frame(container: InputContainer) -> av.AudioFrame | None:
    return next(container.decode(audio=0), None) if container.streams.audio else None


def load_picture(path: Path) -> Image.Image:
    with path.open("rb") as file:
        return decode_image(file)


def detect_image_format(path: Path) -> MediaFormat:
    load_picture(path)
    with Image.open(path) as picture:
        # Phone cameras write MPO, which is a JPEG followed by further frames.
        name = "jpeg" if picture.format == "MPO" else str(picture.format).lower()
    return MediaFormat(f"image/{name}", name)


def remove_location(path: Path) -> bytes | None:
    """Return the picture as WebP without metadata, or None if it does not record a location."""
    with Image.open(path) as picture:
        has_location = bool(picture.getexif().get_ifd(ExifTags.IFD.GPSInfo))
    return encode_image(load_picture(path)).data if has_location else None


def detect_format(path: Path, kind: ContentKind) -> MediaFormat | None:
    """Return None unless the file has an accepted format for `kind` and its start decodes."""
    try:
        if kind is ContentKind.IMAGE:
            return detect_image_format(path)
        with open_container(path) as container:
            demuxer_name = container.format.name.split(",")[0]
            if kind is ContentKind.VIDEO:
                return VIDEO_FORMATS.get(demuxer_name) if decode_video_frame(container) else None
            return AUDIO_FORMATS.get(demuxer_name) if decode_audio_frame(container) else None
    except MEDIA_ERRORS:
        return None


def encode_thumbnail(picture: Image.Image) -> bytes:
    picture.thumbnail(THUMBNAIL_SIZE)
    return encode_image(picture).data


def read_metadata(path: Path, kind: ContentKind) -> MediaMetadata:
    if kind is ContentKind.IMAGE:
        return MediaMetadata(thumbnail=encode_thumbnail(load_picture(path)))
    with open_container(path) as container:
        duration_seconds = container.duration / av.time_base if container.duration else None
        if kind is ContentKind.VIDEO and container.duration:
            container.seek(int(container.duration * THUMBNAIL_POSITION_RATIO))
        frame = decode_video_frame(container)
        if frame is None:
            return MediaMetadata(duration_seconds)
        picture = frame.to_image().rotate(frame.rotation, expand=True)
        return MediaMetadata(duration_seconds, encode_thumbnail(picture))
