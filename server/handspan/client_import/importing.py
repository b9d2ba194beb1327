"""Imports a client list in the request's transaction, so that it is all or nothing."""

import uuid
from collections import Counter
from collections.abc import Iterable
from itertools import islice

from sqlalchemy import insert

from handspan.accounts.practice_scope import get_therapist, get_today
from handspan.client_import.columns import Column, assign_columns
from handspan.client_import.duplicates import load_duplicate_index
from handspan.client_import.headers import NAME_FIELDS
from handspan.client_import.row_parsing import MAX_QUOTED_LENGTH, ParsedRow, parse_row
from handspan.client_import.schemas import (
    ImportColumn,
    ImportField,
    ImportOutcome,
    ImportProblem,
    ImportReport,
    ImportRow,
)
from handspan.client_import.tables import Table, read_table
from handspan.clients.changes import mark_clients_changed
from handspan.clients.matching import compute_name_hash
from handspan.clients.models import Client
from handspan.clients.schemas import NewClient
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.core.errors import InvalidInputError

SAMPLE_VALUE_COUNT = 3


def import_client_list(
    content: bytes, assignment: list[ImportField] | None, *, dry_run: bool
) -> ImportReport:
    table = read_table(content)
    columns = assign_columns(table, assignment)
    has_name_column = any(column.field in NAME_FIELDS for column in columns)
    if not (has_name_column or dry_run):
        raise InvalidInputError({"columns": "Choose which column holds the clients’ names."})

    today = get_today()
    parsed_rows = [parse_row(row, columns, today) for row in table.rows]
    name_hashes = {
        row.number: compute_name_hash(row.client.name) for row in parsed_rows if row.client
    }
    rows = _classify_rows(parsed_rows, name_hashes)
    if not dry_run:
        _insert_clients(
            (parsed_row.client, name_hashes[row.row_number])
            for parsed_row, row in zip(parsed_rows, rows, strict=True)
            if parsed_row.client and row.outcome == ImportOutcome.IMPORTED
        )

    outcome_counts = Counter(row.outcome for row in rows)
    return ImportReport(
        dry_run=dry_run,
        has_name_column=has_name_column,
        columns=[_describe_column(table, column) for column in columns],
        imported_count=outcome_counts[ImportOutcome.IMPORTED],
        duplicate_count=outcome_counts[ImportOutcome.DUPLICATE],
        skipped_count=outcome_counts[ImportOutcome.SKIPPED],
        attention_count=sum(
            row.outcome == ImportOutcome.IMPORTED and bool(row.problems) for row in rows
        ),
        rows=rows,
    )


def _classify_rows(parsed_rows: list[ParsedRow], name_hashes: dict[int, bytes]) -> list[ImportRow]:
    duplicate_index = load_duplicate_index(set(name_hashes.values()))
    rows = []
    for row in parsed_rows:
        outcome, problems = ImportOutcome.SKIPPED, row.problems
        if client := row.client:
            name_hash, details = name_hashes[row.number], (client.email, client.phone, client.dob)
            if reason := duplicate_index.find_description(name_hash, details):
                outcome = ImportOutcome.DUPLICATE
                problems = [ImportProblem(column=None, value=None, reason=reason)]
            else:
                outcome = ImportOutcome.IMPORTED
                duplicate_index.add_client(name_hash, details, f"Same client as row {row.number}.")
        name = client.name if client else None
        rows.append(ImportRow(row_number=row.number, name=name, outcome=outcome, problems=problems))
    return rows


def _insert_clients(clients_with_name_hashes: Iterable[tuple[NewClient, bytes]]) -> None:
    """One bulk statement, which costs far less than tracking an entity for each client."""
    now = get_now()
    values_by_id: dict[uuid.UUID, dict[str, object]] = {}
    for client, name_hash in clients_with_name_hashes:
        client_id = uuid.uuid4()
        values_by_id[client_id] = {"id": client_id, "name_hash": name_hash} | {
            f"{name}_enc": getattr(Client, name).encrypt(client_id, value) for name, value in client
        }
    if values_by_id:
        statement = insert(Client).values(therapist_id=get_therapist().id, created_at=now)
        db.session.execute(statement.execution_options(render_nulls=True), [*values_by_id.values()])
        mark_clients_changed(values_by_id)


def _describe_column(table: Table, column: Column) -> ImportColumn:
    values = filter(None, (row.get_cell(column.index) for row in table.rows))
    return ImportColumn(
        header=column.header[:MAX_QUOTED_LENGTH],
        field=column.field,
        sample_values=[value[:MAX_QUOTED_LENGTH] for value in islice(values, SAMPLE_VALUE_COUNT)],
    )
