from html import escape
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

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


def build_zip(contents_by_name):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_ods_cell(value):
    if isinstance(value, str):
        paragraph = f"<text:p>{escape(value)}</text:p>"
        return f'<table:table-cell office:value-type="string">{paragraph}</table:table-cell>'
    return f'<table:table-cell office:value-type="float" office:value="{value}"/>'


def build_ods(rows, file_entry=""):
    body = "".join(
        f"<table:table-row>{''.join(map(build_ods_cell, row))}</table:table-row>" for row in rows
    )
    table = f'<table:table table:name="List">{body}</table:table>'
    return build_zip(
        {
            "mimetype": "application/vnd.oasis.opendocument.spreadsheet",
            "META-INF/manifest.xml": f"<manifest:file-entry>{file_entry}</manifest:file-entry>",
            "content.xml": f"<office:document-content>{table}</office:document-content>",
        }
    )
