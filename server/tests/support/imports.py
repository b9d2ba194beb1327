from io import BytesIO

from openpyxl import Workbook
from sqlalchemy import select

from handspan.clients.models import Client
from handspan.clients.schemas import NewClient
from handspan.core.database import db


def import_file(practice, content, **fields):
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    return practice.api.post("/clients/import", data={"file": (file, "clients"), **fields})


def list_stored_clients(practice):
    """Return each client's non-empty details, by name."""
    with practice.open():
        return {
            client.name: {
                field: str(value)
                for field in NewClient.model_fields.keys() - {"name"}
                if (value := getattr(client, field))
            }
            for client in db.session.scalars(select(Client))
        }


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
