import pytest

from tests.support.doubts import DoubtScenario


@pytest.fixture
def scenario(institute):
    return DoubtScenario(institute)
