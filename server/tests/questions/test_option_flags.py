import pytest

from chalkline.questions.option_flags import is_summary_option, requires_option_order


@pytest.mark.parametrize(
    ("text", "expected"),
    [("All of the above", True), ("None of these.", True), ("All metals conduct", False)],
)
def test_is_summary_option(text, expected):
    assert is_summary_option(text) is expected


@pytest.mark.parametrize(
    "text", ["Both A and B", "(a) and (c)", "A, B and C only", "Neither 1 nor 2"]
)
def test_reference_to_other_options_requires_the_order(text):
    assert requires_option_order(["Red", text], has_image=False)


@pytest.mark.parametrize("text", ["A ring", "Both are metals", "2 and 3"])
def test_ordinary_option_does_not_require_the_order(text):
    assert not requires_option_order(["Red", text], has_image=False)


@pytest.mark.parametrize("texts", [["", ""], ["A", "B"], ["(1)", "(2)"]])
def test_options_printed_in_the_image_require_the_order(texts):
    assert requires_option_order(texts, has_image=True)
