import pytest

from tests.support.invoices import create_invoice


@pytest.fixture
def invoice_path(manager, student):
    return create_invoice(manager, student)
