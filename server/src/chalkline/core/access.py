"""Roles, and the authenticated caller of a request or socket event."""

from dataclasses import dataclass
from enum import StrEnum
from typing import cast
from uuid import UUID

from flask import g


class Role(StrEnum):
    STUDENT = "student"
    TEACHER = "teacher"
    MANAGEMENT = "management"


Roles = frozenset[Role]

STUDENTS: Roles = frozenset({Role.STUDENT})
STAFF: Roles = frozenset({Role.TEACHER, Role.MANAGEMENT})
MANAGEMENT: Roles = frozenset({Role.MANAGEMENT})
ALL_MEMBERS: Roles = frozenset(Role)
# A route declared with roles=PUBLIC needs no token.
PUBLIC = None


@dataclass(frozen=True, slots=True)
class Actor:
    member_id: UUID
    institute_id: UUID
    role: Role
    session_id: UUID


def get_actor() -> Actor:
    return cast(Actor, g.actor)
