import io
from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

GUEST_LIST_DIRECTORY = Path(__file__).parent / "guest_lists"
GUEST_FIELDS = ["name", "seats", "email", "phone", "group"]


def upload_list(client, site, content, **fields):
    file = SimpleUploadedFile("list", content.encode() if isinstance(content, str) else content)
    return client.post(f"/api/sites/{site.id}/guests/import", {"file": file, **fields}, format="multipart")


def list_result_guests(response):
    """The guests of an import's response, without their empty fields."""
    assert response.status_code == 200, response.json()
    return [{key: guest[key] for key in GUEST_FIELDS if guest[key]} for guest in response.json()["guests"]]


def build_xlsx(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
