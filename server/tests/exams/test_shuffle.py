from collections import Counter

from hypothesis import given
from hypothesis import strategies as st

from chalkline.exams.shuffle import shuffle_items
from tests.support.exams import AttemptClient, build_options, create_question, publish_exam

seeds = st.integers(0, 2**48)


@given(st.lists(st.integers()), seeds)
def test_shuffle_is_a_permutation(items, seed):
    assert sorted(shuffle_items(items, seed)) == sorted(items)


@given(st.sets(st.integers(0, 9)), seeds)
def test_fixed_items_keep_their_index(fixed_indexes, seed):
    shuffled = shuffle_items(range(10), seed, fixed_indexes)
    assert all(shuffled[index] == index for index in fixed_indexes)


def test_stored_seed_keeps_its_order_across_releases():
    assert "".join(shuffle_items("ABCDE", seed=42)) == "BCEAD"


def test_consecutive_seeds_give_uniform_orders():
    counts = Counter(tuple(shuffle_items("ABC", seed)) for seed in range(6000))
    assert [900 < count < 1100 for count in counts.values()] == [True] * 6


def publish_shuffled_exam(institute, **question_fields):
    questions = [create_question(institute, **question_fields) for _ in range(15)]
    return publish_exam(institute, questions, shuffleQuestions=True, shuffleOptions=True)


def list_option_orders(student, exam):
    questions = AttemptClient(student, exam).started["questions"]
    return {"".join(option["id"] for option in question["options"]) for question in questions}


def test_two_students_get_different_question_orders(institute):
    exam = publish_shuffled_exam(institute)
    papers = [AttemptClient(institute.create_student(), exam).started for _ in range(2)]
    first, second = ([question["id"] for question in paper["questions"]] for paper in papers)
    assert first != second


def test_resumed_attempt_keeps_its_order(institute, student):
    attempt = AttemptClient(student, publish_shuffled_exam(institute))
    assert attempt.get_state()["questions"] == attempt.started["questions"]


def test_each_question_has_its_own_option_order(institute, student):
    assert len(list_option_orders(student, publish_shuffled_exam(institute))) > 1


def test_summary_option_keeps_its_position(institute, student):
    options = build_options("Red", "Green", "Blue", "None of these")
    orders = list_option_orders(student, publish_shuffled_exam(institute, options=options))
    assert {order[3] for order in orders} == {"D"}


def test_options_that_refer_to_each_other_keep_their_order(institute, student):
    options = build_options("Red", "Green", "Both A and B", "Blue")
    exam = publish_shuffled_exam(institute, options=options)
    assert list_option_orders(student, exam) == {"ABCD"}
