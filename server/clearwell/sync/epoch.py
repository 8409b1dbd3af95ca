from uuid import uuid4

import click
from flask.cli import with_appcontext
from sqlalchemy import update

from clearwell.database import db
from clearwell.sync.models import DatabaseEpoch


@click.command("rotate-epoch")
@with_appcontext
def rotate_epoch_command() -> None:
    """Run after restoring a backup: devices pull again and send back what the backup lacks."""
    epoch = uuid4()
    db.session.execute(update(DatabaseEpoch).values(epoch=epoch))
    db.session.commit()
    click.echo(f"The database epoch is now {epoch}.")
