from sqlalchemy import delete, select

from clearwell.auth.codes import CodePurpose
from clearwell.auth.models import EmailCode, User
from clearwell.auth.users import delete_user
from clearwell.database import db
from clearwell.notifications import notify_account_changed
from clearwell.properties.changes import lock_property
from clearwell.properties.models import Membership
from clearwell.records.authorship import remove_authorship
from clearwell.sync.purge import purge_property

DELETE_ACCOUNT = CodePurpose(
    name="delete_account",
    subject="{code} is your code to delete your Clearwell account",
    body=(
        "Your code to delete your Clearwell account is {code}\n\n"
        "Deleting erases the properties you own with all their readings, and cannot be undone.\n\n"
        "The code works once, for the next 10 minutes. If you didn't ask for it, share it with nobody. "
        "Your account stays as it is.\n"
    ),
)


def delete_account(user: User) -> None:
    """Erases the user and their properties at once. Their readings elsewhere keep only the initials."""
    # The lock keeps another device from creating a property in the meantime.
    db.session.execute(select(User.id).filter_by(id=user.id).with_for_update())
    # Includes revoked memberships and pending invites, because each row holds the address.
    is_own_membership = Membership.invite_email == user.email
    property_ids = set(db.session.scalars(select(Membership.property_id).where(is_own_membership)))
    for property_row in filter(None, map(lock_property, sorted(property_ids))):
        if property_row.owner_id == user.id:
            purge_property(property_row)
        else:
            notify_account_changed(property_row.owner_id)
    remove_authorship(user.id)
    db.session.execute(delete(Membership).where(is_own_membership))
    db.session.execute(delete(EmailCode).filter_by(email=user.email))
    delete_user(user)
    notify_account_changed(user.id)
