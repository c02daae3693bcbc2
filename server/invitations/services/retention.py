from notifications.models import OutboxEmail
from sites.models import Site


def delete_site_emails(*, site: Site) -> None:
    """Delete the outbox rows, pending or finished, that hold the addresses of the site's guests."""
    OutboxEmail.objects.filter(id__in=site.deliveries.values("outbox_email_id")).delete()
