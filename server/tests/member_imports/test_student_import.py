import json
from io import BytesIO

import pytest

from tests.support.client import read_error, read_json, run_concurrently
from tests.support.tables import build_xlsx

ASHA = ("Asha Rao", "+919000000001")


def upload_list(client, content, **fields):
    data = content.encode() if isinstance(content, str) else content
    return client.post_form("/members/imports", file=(BytesIO(data), "list"), **fields)


def import_list(client, content, **fields):
    return read_json(upload_list(client, content, **fields))


def list_students(manager, **query):
    members = read_json(manager.get("/members", role="student", **query))["items"]
    return [(member["name"], member["phone"]) for member in members]


def list_errors(result):
    return [(error["rowNumber"], error["code"]) for error in result["errors"]]


def build_list(row_count):
    return "Name,Phone\n" + "".join(f"S,{9_000_000_000 + index}\n" for index in range(row_count))


@pytest.mark.parametrize(
    "content",
    [
        "MOBILE NO.\tName of the Student\n09000000001\tAsha  Rao",
        "first_name,father_phone,last_name,mobile_no\nAsha,9000000009,Rao,9000000001",
        "Surname,Name,Contact Number\nRao,Asha,919000000001",
        "Name (First),Name (Last),Phone (10 digits)\nAsha,Rao,9000000001",
        "Class list 2030,\n\nStudent's name,Phone\n,\nAsha Rao,9000000001.0\n\n",
        "Name:,Northfield\nStudent,E-mail,Phone\nAsha Rao,N/A,'+919000000001",
        "Name,Phone\nAsha Rao,9000000001\nName,Phone",
        pytest.param(
            build_xlsx(Notes=[["Read me"]], List=[["Name", "Phone"], ["Asha Rao", 9000000001]]),
            id="xlsx",
        ),
    ],
)
def test_exported_layouts_give_the_same_student(manager, content):
    assert import_list(manager, content)["errors"] == []
    assert list_students(manager) == [ASHA]


def test_excel_csv_with_devanagari_is_imported_intact(manager):
    import_list(manager, "\ufeffStudent Name;Mobile\r\nआशा;9000000001\r\n")
    assert list_students(manager) == [("आशा", "+919000000001")]


def test_duplicate_row_names_the_first_row(manager):
    result = import_list(manager, "Name,Phone\nAsha,9000000001\nDev,+91 90000 00001")
    assert list_errors(result) == [(3, "duplicate_phone")]
    assert result["errors"][0]["duplicateOfRowNumber"] == 2


def test_row_numbers_count_the_title_and_empty_rows(manager):
    assert list_errors(import_list(manager, "Title\n\nName,Email\n\nAsha,")) == [
        (5, "contact_required")
    ]


def test_enrolled_contact_is_a_duplicate(manager, teacher):
    result = import_list(manager, f"Name,Email\nAsha,{teacher.member['email'].upper()}")
    assert list_errors(result) == [(2, "duplicate_email")]


def test_contact_at_another_institute_is_not_a_duplicate(manager, other_institute):
    import_list(other_institute.manager, build_list(1))
    assert import_list(manager, build_list(1))["importedCount"] == 1


def test_blank_contacts_never_match(manager):
    content = "Name,Email,Phone\nAsha,,9000000001\nDev,,9000000002"
    assert import_list(manager, content)["importedCount"] == 2


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Asha,,9.19E+11,", "phone_shortened"),
        ("Asha,,12345,", "invalid_phone"),
        ("Asha,asha@,,", "invalid_email"),
        (",asha@example.com,,", "name_required"),
        ("#REF!,asha@example.com,,", "name_required"),
        ("Asha,#N/A,#N/A,", "contact_required"),
        ("A" * 201 + ",asha@example.com,,", "name_too_long"),
        ("Asha,asha@example.com,,Batch Z", "unknown_batch"),
    ],
)
def test_invalid_row_names_its_cause(manager, row, expected_code):
    result = import_list(manager, f"Name,Email,Phone,Batch\n{row}")
    assert list_errors(result) == [(2, expected_code)]


def test_default_batch_applies_only_to_rows_without_one(institute, manager):
    institute.create_batch("Batch B")
    content = "Name,Phone,Class\nAsha Rao,9000000001,\nDev,9000000002,batch b"
    import_list(manager, content, batchId=institute.batch_id)
    assert list_students(manager, batchId=institute.batch_id) == [ASHA]


def test_class_column_that_names_no_batch_is_ignored(manager):
    assert import_list(manager, "Name,Phone,Class\nAsha,9000000001,XI")["importedCount"] == 1


def test_batch_of_another_institute_is_refused(manager, other_institute):
    assert upload_list(manager, build_list(1), batchId=other_institute.batch_id).status_code == 404


@pytest.mark.parametrize("header", ["", "Who,Father's phone\n"])
def test_chosen_columns_replace_the_detected_ones(manager, header):
    import_list(
        manager, f"{header}Asha Rao,9000000001", columns=json.dumps({"name": 0, "phone": 1})
    )
    assert list_students(manager) == [ASHA]


def test_list_without_known_columns_is_refused(manager):
    assert read_error(upload_list(manager, "A,B\nc,d")) == (422, "student_columns_missing")


def test_unreadable_file_changes_nothing(manager):
    assert read_error(upload_list(manager, build_list(2) + '"Dev,1')) == (
        422,
        "table_malformed_csv",
    )
    assert list_students(manager) == []


def test_dry_run_enrols_nobody(manager):
    assert import_list(manager, build_list(2), dryRun="true")["importedCount"] == 2
    assert list_students(manager) == []


def test_list_of_5000_rows_is_accepted(manager):
    assert import_list(manager, build_list(5000))["importedCount"] == 5000


def test_list_of_5001_rows_is_refused(manager):
    assert read_error(upload_list(manager, build_list(5001))) == (422, "too_many_students")


def test_same_file_twice_at_once_enrols_each_student_once(manager):
    results = run_concurrently(*[lambda: import_list(manager, build_list(3))] * 2)
    assert sorted(result["importedCount"] for result in results) == [0, 3]


def test_filled_template_is_imported(manager):
    import_list(manager, manager.get("/members/imports/template").data + b"Asha Rao,,9000000001,")
    assert list_students(manager) == [ASHA]


@pytest.mark.parametrize("role", ["student", "teacher"])
def test_only_management_imports(request, role):
    assert upload_list(request.getfixturevalue(role), build_list(1)).status_code == 403
