from django.conf import settings

from sites.models import Site


class ExampleResolver:
    """Answers as though every claim of a domain under example.com had its records, and no other claim had any."""

    def look_up_records(self, name: str, record_type: str) -> set[str]:
        if not name.endswith(".example.com"):
            return set()
        if record_type == "TXT":
            claims = Site.objects.filter(custom_domain=name.partition(".")[2])
            return set(claims.values_list("domain_token", flat=True))
        return {settings.PUBLIC_HOSTNAME}
