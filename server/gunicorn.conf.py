"""Gunicorn reads this file from the working directory. PORT and WEB_CONCURRENCY apply as usual."""

wsgi_app = "clearwell.wsgi:app"
# Loading before the fork makes invalid settings stop the server, instead of restarting workers forever.
preload_app = True
# At most the size of SQLAlchemy's connection pool.
threads = 5
# The app gives up on a request after this many seconds.
graceful_timeout = 15
# The access log would contain query strings. The application logs each request without them.
accesslog = None
