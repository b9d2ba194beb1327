/** The commands that `npm run dev` and the end-to-end tests use to start the server. */
const IN_SERVER_ENVIRONMENT = 'poetry -C server run';

export const PREPARE_DATABASE_COMMAND = `${IN_SERVER_ENVIRONMENT} flask --app dev.app:create_dev_app dev prepare`;
export const WORKER_COMMAND = `${IN_SERVER_ENVIRONMENT} celery --app dev.worker --quiet worker --beat --loglevel WARNING`;
export const SERVER_COMMAND = `${IN_SERVER_ENVIRONMENT} gunicorn "dev.app:create_dev_app()" --worker-class gevent --bind 127.0.0.1:$SERVER_PORT --workers 1 --graceful-timeout 1`;
