from celery import shared_task
from django.utils import timezone

from core.models import IdempotencyRecord, RateLimitCounter


@shared_task
def delete_expired_records() -> None:
    IdempotencyRecord.objects.filter(expires_at__lt=timezone.now()).delete()
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
