"""A second server process, configured by the environment. It prints the port that it listens on."""

from gevent import monkey

if __name__ == "__main__":
    monkey.patch_all()

    import sys
    from pathlib import Path

    from gevent.pywsgi import WSGIServer

    from dev.app import create_dev_app
    from tests.support.times import DEFAULT_NOW

    app = create_dev_app(data_directory=Path(sys.argv[1]))
    app.extensions["adapters"].clock.set_now(DEFAULT_NOW)
    server = WSGIServer(("127.0.0.1", 0), app, log=None)
    server.start()
    print(server.server_port, flush=True)
    server.serve_forever()
