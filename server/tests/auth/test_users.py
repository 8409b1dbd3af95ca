from clearwell.database import db
from tests.support.accounts import create_user


def test_account_that_a_backup_lacks_gets_its_id_back(app):
    user = create_user("staff@example.com")
    user_id = user.id
    db.session.delete(user)
    db.session.commit()

    assert create_user("staff@example.com").id == user_id
