"""One record of each resource, all of which the demo student or that student's staff can reach."""

from dataclasses import dataclass

from sqlalchemy import text

from chalkline.core.access import Role
from dev.demo.people import load_demo_accounts
from dev.demo.seed import seed_demo_data
from tests.support.app import fetch_rows, run_in_app
from tests.support.institutes import sign_in_member

# By resource name. A query can use the id of any resource above it.
ID_QUERIES = {
    "member": "SELECT id FROM members WHERE email = :student_email",
    "institute": "SELECT id FROM institutes",
    "batch": "SELECT batch_id FROM batch_members WHERE member_id = :member",
    "classroom": "SELECT classroom_id FROM batches WHERE id = :batch",
    "subject": "SELECT id FROM subjects",
    "doubt": "SELECT id FROM doubts WHERE member_id = :member AND disputes_key",
    "attempt": "SELECT attempt_id FROM doubts WHERE id = :doubt",
    "exam": "SELECT exam_id FROM attempts WHERE id = :attempt",
    "question": "SELECT question_id FROM doubts WHERE id = :doubt",
    "recording": "SELECT id FROM doubt_recordings",
    "import": "SELECT id FROM question_imports",
    "image": "SELECT id FROM images WHERE NOT is_private",
    "proctorImage": "SELECT id FROM images WHERE is_private",
    "notification": "SELECT id FROM notifications WHERE member_id = :member",
    "content": "SELECT id FROM content WHERE batch_id = :batch AND kind = 'video'",
    "invoice": "SELECT id FROM invoices WHERE member_id = :member AND status = 'paid'",
    "payment": "SELECT id FROM payments WHERE invoice_id = :invoice",
    "transfer": "SELECT id FROM payment_intents",
    "liveClass": "SELECT live_class_id FROM attendances WHERE member_id = :member",
    # A media connection exists only during a class, and its routes authorize the class first.
    "feed": "SELECT gen_random_uuid()",
    "subscription": "SELECT gen_random_uuid()",
}


@dataclass(frozen=True)
class DemoRecords:
    ids_by_resource: dict
    clients_by_role: dict


def sign_in_account(email):
    [(member_id,)] = fetch_rows(
        text("SELECT id FROM members WHERE email = :email").params(email=email)
    )
    return sign_in_member(member_id, email)


def seed_demo_records():
    run_in_app(seed_demo_data)
    accounts = load_demo_accounts()
    ids = {}
    for resource, query in ID_QUERIES.items():
        statement = text(query).params(ids | {"student_email": accounts["student"]["email"]})
        ids[resource] = fetch_rows(statement)[0][0]
    return DemoRecords(
        ids_by_resource={resource: str(record_id) for resource, record_id in ids.items()},
        clients_by_role={role: sign_in_account(accounts[role]["email"]) for role in Role},
    )
