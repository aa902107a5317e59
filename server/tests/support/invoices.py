from tests.support.client import read_json


def create_invoice(manager, student, **fields):
    """Create an invoice for 10,000 that is due on 31 January 2030, and return its path."""
    body = {"memberId": student.id, "title": "Tuition", "amount": "10000", "dueDate": "2030-01-31"}
    return f"/invoices/{read_json(manager.post('/invoices', **body | fields))['id']}"


def record_cash(manager, invoice_path, amount, **fields):
    return manager.post(f"{invoice_path}/payments", amount=amount, method="cash", **fields)
