from flask import Flask


def configure_sockets(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
