import click
from flask.cli import with_appcontext
from pydantic import ValidationError

from chalkline.core.error_responses import describe_error
from chalkline.core.errors import ApiError
from chalkline.institutes.schemas import InstituteCreate
from chalkline.members.service import create_institute_with_manager


@click.command("create-institute")
@click.option("--name", required=True)
@click.option("--timezone", required=True, help="IANA name, such as Asia/Kolkata.")
@click.option("--currency", required=True, help="ISO 4217 code, such as INR.")
@click.option("--country", required=True, help="ISO 3166-1 alpha-2 code, such as IN.")
@click.option("--manager-name", required=True)
@click.option("--manager-contact", required=True, help="Email address or phone number.")
@with_appcontext
def create_institute(
    name: str, timezone: str, currency: str, country: str, manager_name: str, manager_contact: str
) -> None:
    """Create an institute and its first manager."""
    try:
        details = InstituteCreate(name=name, timezone=timezone, currency=currency, country=country)
        manager = create_institute_with_manager(details, manager_name, manager_contact)
    except (ApiError, ValidationError) as error:
        _, body = describe_error(error)
        raise click.ClickException(body.message) from error
    click.echo(f"Created institute {manager.institute_id}.")
    click.echo(f"{manager.name} can sign in with {manager.email or manager.phone}.")
