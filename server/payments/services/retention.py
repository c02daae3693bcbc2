from uuid import UUID

from payments.models import GiftPayment


def erase_giver_details(*, site_id: UUID) -> None:
    """For the purge of a site: erase what accounting does not need, and expire its unpaid payments."""
    GiftPayment.objects.filter(site_id=site_id).update(note="", giver_email="", is_marked_expired=True)
