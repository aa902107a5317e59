"""Demo content of each kind, stored through the same service functions as an upload."""

import tomllib
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from typing import Any

import time_machine

from chalkline.content.library import save_view
from chalkline.content.metadata import extract_due_metadata
from chalkline.content.schemas import ContentCreate, ContentViewUpdate
from chalkline.content.service import create_content
from chalkline.content.uploads import complete_upload, save_chunk
from dev.demo.figures import draw_projectile_figure
from dev.demo.media import draw_slide, encode_png, encode_tones, encode_video
from dev.demo.people import DemoInstitute

ITEMS_PATH = Path(__file__).with_suffix(".toml")
BACKGROUNDS_BY_SUBJECT = {"Physics": "#2D3672", "Chemistry": "#46298F", "Maths": "#124F33"}


def encode_file(item: dict[str, Any]) -> bytes:
    match item["kind"]:
        case "video":
            background = BACKGROUNDS_BY_SUBJECT[item["subject"]]
            slides = [draw_slide(item["subject"], lines, background) for lines in item["slides"]]
            return encode_video(slides, seconds_per_slide=20)
        case "audio":
            return encode_tones(item["frequencies"], duration_seconds=30)
        case "image":
            return encode_png(draw_projectile_figure())
        case _:
            return b""


def seed_item(demo: DemoInstitute, item: dict[str, Any]) -> None:
    data = encode_file(item)
    body = ContentCreate(
        batch_id=demo.batches[0].id,
        subject_id=demo.subject_ids[item["subject"]],
        kind=item["kind"],
        title=item["title"],
        body=item.get("body"),
        size_bytes=len(data) or None,
    )
    content = create_content(demo.teacher, body)
    if data:
        save_chunk(demo.teacher, content.id, 0, BytesIO(data))
        complete_upload(demo.teacher, content.id)
    if position_seconds := item.get("position_seconds"):
        save_view(demo.student, content.id, ContentViewUpdate(position_seconds=position_seconds))


def seed_content(demo: DemoInstitute) -> None:
    for item in tomllib.loads(ITEMS_PATH.read_text(encoding="utf-8"))["items"]:
        with time_machine.travel(timedelta(days=-item["age_days"])):
            seed_item(demo, item)
    extract_due_metadata()
