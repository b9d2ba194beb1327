from handspan.accounts.authentication import AuthenticatedBlueprint
from handspan.client_import.files import MAX_FILE_BYTES
from handspan.client_import.importing import import_client_list
from handspan.client_import.schemas import ClientImportUpload, ImportReport, parse_assignment
from handspan.core.request_limits import allow_upload

blueprint = AuthenticatedBlueprint("client_import", __name__)
BLUEPRINTS = [blueprint]


@blueprint.post("/clients/import")
@allow_upload(MAX_FILE_BYTES)
@blueprint.input(ClientImportUpload, location="files", arg_name="upload")
@blueprint.output(ImportReport)
def import_clients(upload: ClientImportUpload) -> ImportReport:
    """Import a CSV or XLSX client list or, with `dryRun`, report what an import would do."""
    assignment = parse_assignment(upload.columns) if upload.columns else None
    return import_client_list(upload.file.read(), assignment, dry_run=upload.dry_run)
