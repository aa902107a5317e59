from io import BytesIO

from openpyxl import Workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    return save_workbook(workbook)
