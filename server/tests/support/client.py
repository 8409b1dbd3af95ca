from flask import has_app_context
from flask.testing import FlaskClient

from clearwell.database import db


class ApiClient(FlaskClient):
    """Gives each request its own database session, as a real server does."""

    def open(self, *args, **kwargs):
        # The request sees the test's writes, and the test's objects reload afterwards.
        if has_app_context():
            db.session.commit()
        with self.application.app_context():
            return super().open(*args, **kwargs)

    def push_changes(self, property_id, *changes):
        """Returns the results of a push that must succeed as a whole."""
        response = self.post("/sync/push", json={"propertyId": str(property_id), "changes": list(changes)})
        assert response.status_code == 200, response.text
        return response.json["results"]

    def save_changes(self, property_id, *changes):
        """Pushes changes that must all apply, and returns the server's version of the last record."""
        results = self.push_changes(property_id, *changes)
        assert list_outcomes(results) == ["applied"] * len(changes)
        return results[-1]["record"]

    def request_pull(self, property_id, since=0, **query):
        return self.get("/sync/pull", query_string={"propertyId": property_id, "since": since, **query})

    def pull_page(self, property_id, since=0, **query):
        response = self.request_pull(property_id, since, **query)
        assert response.status_code == 200, response.text
        return response.json

    def get_status(self):
        response = self.get("/sync/status")
        assert response.status_code == 200, response.text
        return response.json

    def pull_records(self, property_id, list_name):
        return self.pull_page(property_id)["records"][list_name]


def list_outcomes(results):
    """Returns the reason of each rejected change, and the status of any other."""
    return [result["reason"] or result["status"] for result in results]
