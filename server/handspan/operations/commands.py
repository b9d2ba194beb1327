"""The operator's commands."""

import secrets
from pathlib import Path

import click
from cryptography.exceptions import InvalidTag
from flask import Blueprint
from pydantic import ValidationError
from sqlalchemy import select

from handspan.account_lifecycle.archive import (
    open_practice_snapshot,
    render_record_pdf,
    write_archive,
)
from handspan.accounts.models import SubscriptionStatus, Therapist
from handspan.accounts.practice_scope import add_therapist_lock
from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.database import db
from handspan.core.encryption import unwrap_data_key, wrap_data_key
from handspan.core.errors import InvalidInputError

commands_blueprint = Blueprint("operator_commands", __name__, cli_group=None)


@commands_blueprint.cli.command("create-account")
@click.argument("email")
@click.option("--name", required=True, help="The therapist's name, as clients see it.")
@click.option("--generate-password", is_flag=True, help="Print a random password; do not prompt.")
def create_account(email: str, name: str, generate_password: bool) -> None:
    """Create an account with an active subscription."""
    if generate_password:
        password = secrets.token_urlsafe(15)
    else:
        password = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        therapist = create_therapist(NewAccount(email=email, password=password, display_name=name))
    except ValidationError as error:
        problems = [f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise click.ClickException("; ".join(problems)) from error
    except InvalidInputError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"Created account {therapist.id}. Booking page: {therapist.booking_url}")
    if generate_password:
        click.echo(f"Password: {password}")


@commands_blueprint.cli.command("set-subscription")
@click.argument("email")
@click.argument("status", type=click.Choice([status.value for status in SubscriptionStatus]))
def set_subscription(email: str, status: str) -> None:
    """Set an account's subscription status."""
    therapist = _get_therapist_by_email(email)
    therapist.subscription_status = SubscriptionStatus(status)
    db.session.commit()
    click.echo(f"The subscription of account {therapist.id} is {status}.")


@commands_blueprint.cli.command("set-payment-account")
@click.argument("email")
@click.argument("account_id", required=False)
def set_payment_account(email: str, account_id: str | None) -> None:
    """Set the therapist's account at the card processor or, without ACCOUNT_ID, clear it."""
    therapist = _get_therapist_by_email(email)
    therapist.payment_account_id = account_id or None
    db.session.commit()
    click.echo(f"The payment account of account {therapist.id} is {account_id or 'not set'}.")


@commands_blueprint.cli.command("export-account")
@click.argument("email")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_account(email: str, output_path: Path) -> None:
    """Write an inactive account's records to a new, unencrypted ZIP file."""
    therapist = _get_therapist_by_email(email)
    if therapist.subscription_status is not SubscriptionStatus.INACTIVE:
        raise click.ClickException("This account is not inactive. Its owner can export in the app.")
    try:
        output_path.touch(mode=0o600, exist_ok=False)
    except OSError as error:
        raise click.ClickException(f"Cannot create {output_path}: {error.strerror}") from error
    try:
        with output_path.open("wb") as output, open_practice_snapshot(therapist.id):
            write_archive(output, render_record_pdf)
    except BaseException:
        # ZipFile finishes the file even after an error, so a partial archive would look complete.
        output_path.unlink()
        raise
    click.echo(f"Wrote {output_path}. It holds unencrypted health records.")


@commands_blueprint.cli.command("rotate-master-key")
def rotate_master_key() -> None:
    """Wrap every data key with MASTER_KEY. It is safe to repeat, and to run while serving."""
    rewrapped_count = 0
    unreadable_ids = []
    for therapist_id in db.session.scalars(select(Therapist.id)).all():
        query = add_therapist_lock(select(Therapist).where(Therapist.id == therapist_id))
        try:
            if therapist := db.session.scalar(query):
                data_key = unwrap_data_key(therapist.wrapped_data_key, therapist_id)
                therapist.wrapped_data_key = wrap_data_key(data_key, therapist_id)
                rewrapped_count += 1
        except InvalidTag:
            unreadable_ids.append(str(therapist_id))
        db.session.commit()
    click.echo(f"Data keys wrapped with MASTER_KEY: {rewrapped_count}")
    if unreadable_ids:
        raise click.ClickException(
            "Neither MASTER_KEY nor PREVIOUS_MASTER_KEY unwraps the data key of these accounts: "
            + ", ".join(unreadable_ids)
        )


def _get_therapist_by_email(email: str) -> Therapist:
    therapist = db.session.scalar(
        select(Therapist).where(
            Therapist.email == email.strip().lower(), Therapist.deleted_at.is_(None)
        )
    )
    if therapist is None:
        raise click.ClickException(f"No account has the e-mail address {email}.")
    return therapist
