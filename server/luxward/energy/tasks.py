from celery import shared_task

from luxward.core.task_locks import run_exclusively
from luxward.energy.rollup import roll_up_all_sites


@shared_task
def roll_up_buckets() -> None:
    run_exclusively(roll_up_all_sites, timeout_seconds=600)
