"""Production entry point of the API: `gunicorn clearwell.wsgi:app`."""

from clearwell.production import create_production_app

app = create_production_app()
