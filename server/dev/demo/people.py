"""The demo institute with its subjects, classrooms, batches and members."""

import json
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import time_machine

from chalkline.classrooms.batches import create_batch
from chalkline.classrooms.schemas import BatchCreate, BatchResponse, ClassroomCreate
from chalkline.classrooms.service import create_classroom
from chalkline.core.access import Actor, Role
from chalkline.core.clock import get_current_time
from chalkline.institutes.schemas import InstituteCreate, InstituteUpdate, SubjectInput
from chalkline.institutes.service import create_subject, update_institute
from chalkline.members.models import Member
from chalkline.members.schemas import MemberCreate, MemberUpdate
from chalkline.members.service import create_institute_with_manager, create_member, update_member

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "demo-accounts.json"
TIMEZONE = "Asia/Kolkata"
STUDENTS_PER_BATCH = 20
FIRST_NAMES = (
    "Kabir Sana Dev Nisha Rohan Ishaan Ananya Farhan Priya Arjun Tara Neel Zoya Aditya Meghna "
    "Yash Lakshmi Harpreet Riya Joel Kavya Imran Diya"
)
LAST_NAMES = "Mehta Iqbal Patel Joseph Singh Verma Iyer Khan Das Reddy Bose Kulkarni Pillai"


@dataclass(frozen=True)
class DemoInstitute:
    """`teacher` teaches the first two batches, and `student` is in the first."""

    manager: Actor
    teacher: Actor
    student: Actor
    subject_ids: dict[str, UUID]
    batches: list[BatchResponse]
    students_by_batch_id: dict[UUID, list[Actor]]


def load_demo_accounts() -> dict[str, dict[str, str]]:
    return {account["role"]: account for account in json.loads(ACCOUNTS_PATH.read_text())}


def get_local_time(day_offset: int, hour: int) -> datetime:
    """Return `hour` o'clock in the institute's time zone, `day_offset` days from today."""
    day = get_current_time().astimezone(ZoneInfo(TIMEZONE)) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=0, second=0, microsecond=0)


def create_actor(member: Member) -> Actor:
    return Actor(member.id, member.institute_id, member.role, session_id=uuid4())


def seed_institute(account: dict[str, str]) -> Actor:
    details = InstituteCreate(
        name="Northfield Academy", timezone=TIMEZONE, currency="INR", country="IN"
    )
    manager = create_actor(
        create_institute_with_manager(details, account["name"], account["email"])
    )
    update_member(manager, manager.member_id, MemberUpdate(phone=account["phone"]))
    contact_details = InstituteUpdate(
        contact_email="office@example.com",
        contact_phone="+919000000000",
        address="14 Lake View Road, Pune 411001",
    )
    update_institute(manager, contact_details)
    return manager


def seed_batch(manager: Actor, name: str, room_name: str, teacher: Member) -> BatchResponse:
    classroom = create_classroom(manager, ClassroomCreate(name=room_name, teacher_ids=[teacher.id]))
    return create_batch(
        manager,
        BatchCreate(
            name=name,
            classroom_id=classroom.id,
            term="Semester 2",
            term_starts_on=get_local_time(0, 0).date(),
            term_ends_on=get_local_time(180, 0).date(),
        ),
    )


def seed_student(manager: Actor, index: int, batch_id: UUID) -> Actor:
    first_names, last_names = FIRST_NAMES.split(), LAST_NAMES.split()
    name = f"{first_names[index % len(first_names)]} {last_names[index % len(last_names)]}"
    body = MemberCreate(
        name=name,
        email=f"{name.replace(' ', '.')}@example.com",
        phone=f"+91900000{1000 + index}",
        batch_ids=[batch_id],
    )
    return create_actor(create_member(manager, body))


def seed_people() -> DemoInstitute:
    accounts = load_demo_accounts()
    year = get_current_time().year
    with time_machine.travel(timedelta(days=-70)):
        manager = seed_institute(accounts["management"])
        teacher = create_member(manager, MemberCreate(**accounts["teacher"]))
        second_teacher = create_member(
            manager, MemberCreate(role=Role.TEACHER, name="Leela Menon", email="leela@example.com")
        )
        batches = [
            seed_batch(manager, f"JEE {year} A", "Room 1", teacher),
            seed_batch(manager, f"JEE {year} B", "Room 2", teacher),
            seed_batch(manager, f"NEET {year} A", "Room 3", second_teacher),
        ]
        students_by_batch_id = {
            batch.id: [
                seed_student(manager, batch_index * STUDENTS_PER_BATCH + index, batch.id)
                for index in range(STUDENTS_PER_BATCH)
            ]
            for batch_index, batch in enumerate(batches)
        }
        student = create_actor(
            create_member(manager, MemberCreate(**accounts["student"], batch_ids=[batches[0].id]))
        )
        students_by_batch_id[batches[0].id].append(student)
    return DemoInstitute(
        manager=manager,
        teacher=create_actor(teacher),
        student=student,
        subject_ids={
            name: create_subject(manager, SubjectInput(name=name)).id
            for name in ("Physics", "Chemistry", "Maths")
        },
        batches=batches,
        students_by_batch_id=students_by_batch_id,
    )
