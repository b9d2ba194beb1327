from unittest.mock import Mock

from handspan.core.tasks import build_task_runner


def test_task_is_skipped_while_it_is_still_running(app):
    task = Mock(__name__="task", side_effect=lambda: run_task())
    run_task = build_task_runner(app, task)

    run_task()

    assert task.call_count == 1


def test_task_runs_again_after_a_failure(app):
    task = Mock(__name__="task", side_effect=OSError)
    run_task = build_task_runner(app, task)

    run_task()
    run_task()

    assert task.call_count == 2
