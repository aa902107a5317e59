from tests.support.client import read_error, read_json


def get_batch_ids(manager, student):
    return read_json(manager.get(f"/members/{student.id}"))["batchIds"]


def test_counts_include_only_active_members(institute, manager, student):
    institute.create_student(batchIds=[])
    institute.create_student(batchIds=[], status="inactive")
    assert read_json(manager.get("/members/counts")) == {
        "studentCount": 2,
        "teacherCount": 1,
        "unassignedStudentCount": 1,
    }


def test_move_replaces_the_batch_of_its_students(institute, manager, student):
    batch_id = institute.create_batch("Batch B")
    manager.post("/members/batch-moves", fromBatchId=institute.batch_id, toBatchId=batch_id)
    assert get_batch_ids(manager, student) == [batch_id]


def test_move_from_no_batch_assigns_only_unassigned_students(institute, manager, student):
    unassigned = institute.create_student(batchIds=[])
    batch_id = institute.create_batch("Batch B")
    manager.post("/members/batch-moves", fromBatchId=None, toBatchId=batch_id)
    members = read_json(manager.get("/members", batchId=batch_id))["items"]
    assert [member["id"] for member in members] == [unassigned.id]


def test_move_to_the_same_batch_is_refused(institute, manager):
    batch_id = institute.batch_id
    response = manager.post("/members/batch-moves", fromBatchId=batch_id, toBatchId=batch_id)
    assert read_error(response) == (422, "same_batch")


def test_search_finds_a_phone_typed_with_spaces(institute, manager):
    institute.create_student(phone="9000000001")
    assert read_json(manager.get("/members", search="090000 00001"))["totalCount"] == 1


def test_invalid_upi_id_is_refused(institute, manager):
    assert read_error(manager.patch(institute.path, upiId="a@b&am=1")) == (422, "invalid_upi_id")


def test_regional_choices_name_each_currency(manager):
    currencies = read_json(manager.get("/institutes/regional-choices"))["currencies"]
    assert {"value": "INR", "label": "Indian Rupee (INR)"} in currencies
