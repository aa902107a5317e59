"""Weekly classes, with attendance for those that are in the past."""

from datetime import timedelta
from random import Random

import time_machine
from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.live_classes.lifecycle import mark_ended, mark_started
from chalkline.live_classes.models import LiveClass
from chalkline.live_classes.presence import create_interval
from chalkline.live_classes.scheduling import create_live_class
from chalkline.live_classes.schemas import LiveClassCreate
from dev.demo.people import DemoInstitute, get_local_time

PAST_WEEK_COUNT = 3
# Title, subject, batch index, days from today and hour.
TIMETABLE = [
    ("Rotational motion", "Physics", 0, 0, 16),
    ("Definite integrals", "Maths", 0, 2, 10),
    ("Chemical kinetics", "Chemistry", 0, 4, 15),
    ("Ray optics problem solving", "Physics", 1, 1, 11),
    ("Organic reaction mechanisms", "Chemistry", 2, 3, 9),
]


def seed_attendance(live_class: LiveClass, students: list[Actor], generator: Random) -> None:
    with time_machine.travel(live_class.starts_at.timestamp(), tick=False):
        mark_started(live_class, live_class.teacher_id)
    for student in students:
        if generator.random() < 0.9:
            interval = create_interval(student, live_class, socket_id=str(student.member_id))
            late_minutes, early_minutes = generator.choices([0, 0, 0, 1, 2, 4, 12], k=2)
            interval.joined_at = live_class.starts_at + timedelta(minutes=late_minutes)
            interval.last_seen_at = live_class.ends_at - timedelta(minutes=early_minutes)
    with time_machine.travel(live_class.ends_at.timestamp(), tick=False):
        mark_ended(live_class)
    db.session.commit()


def seed_live_classes(demo: DemoInstitute) -> None:
    generator = Random(7)
    for title, subject_name, batch_index, day_offset, hour in TIMETABLE:
        batch = demo.batches[batch_index]
        starts_at = get_local_time(day_offset - 7 * PAST_WEEK_COUNT, hour)
        body = LiveClassCreate(
            title=title,
            subject_id=demo.subject_ids[subject_name],
            classroom_id=batch.classroom_id,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(hours=1),
            week_count=PAST_WEEK_COUNT + 4,
        )
        past_classes = (
            select(LiveClass)
            .filter_by(series_id=create_live_class(demo.manager, body).series_id)
            .where(LiveClass.ends_at < get_current_time())
            .order_by(LiveClass.starts_at)
        )
        for live_class in db.session.scalars(past_classes).all():
            seed_attendance(live_class, demo.students_by_batch_id[batch.id], generator)
