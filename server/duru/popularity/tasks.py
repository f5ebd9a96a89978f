from celery import shared_task

from duru.popularity.service import refresh_popularity


@shared_task
def aggregate_popularity() -> None:
    refresh_popularity()
