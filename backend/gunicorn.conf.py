"""Gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

import os

wsgi_app = "eighty.production:create_app()"
bind = os.environ.get("BIND", "127.0.0.1:8000")
# A thread worker holds a thread per socket, so a few open apps would starve HTTP.
worker_class = "gevent"
worker_connections = 1000
graceful_timeout = 10
# The access log would hold client addresses and tokens in paths. The app logs requests itself.
accesslog = None
control_socket_disable = True
