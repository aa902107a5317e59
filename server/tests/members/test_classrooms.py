from tests.support.client import read_error, read_json


def test_subject_names_are_unique_ignoring_case(institute, manager):
    institute.create_subject("Physics")
    response = manager.post(f"{institute.path}/subjects", name="PHYSICS")
    assert read_error(response) == (409, "duplicate_name")


def test_update_classroom_replaces_its_teachers(institute, manager):
    new_teacher = institute.create_member(role="teacher")
    path = f"{institute.path}/classrooms/{institute.classroom_id}"
    assert read_json(manager.patch(path, teacherIds=[new_teacher.id]))["teacherIds"] == [
        new_teacher.id
    ]


def test_student_cannot_be_allocated_as_a_teacher(institute, manager, student):
    response = manager.post(f"{institute.path}/classrooms", name="Lab", teacherIds=[student.id])
    assert response.status_code == 404


def test_teacher_lists_only_batches_of_own_classrooms(institute, teacher):
    own_batch_id = institute.batch_id
    institute.create_batch_in_other_classroom()
    batches = read_json(teacher.get(f"{institute.path}/batches"))["items"]
    assert [batch["id"] for batch in batches] == [own_batch_id]


def test_batch_counts_active_students(institute, manager):
    institute.create_student()
    institute.create_student(status="inactive")
    assert read_json(manager.get(f"{institute.path}/batches"))["items"][0]["studentCount"] == 1


def test_batch_term_must_not_end_before_it_starts(institute, manager):
    path = f"{institute.path}/batches/{institute.batch_id}"
    response = manager.patch(path, termStartsOn="2030-06-01", termEndsOn="2030-01-01")
    assert read_error(response) == (422, "invalid_term")


def test_batch_with_students_cannot_be_deleted(institute, manager, student):
    response = manager.delete(f"{institute.path}/batches/{institute.batch_id}")
    assert read_error(response) == (409, "in_use_by_batch_members")


def test_update_institute_normalizes_its_phone(institute, manager):
    updated = read_json(manager.patch(institute.path, contactPhone="020 2553 0000"))
    assert updated["contactPhone"] == "+912025530000"
