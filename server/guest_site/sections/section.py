from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from rest_framework.serializers import Serializer

from sites.models import Site


@dataclass(frozen=True)
class Section:
    """One part of the guest site.

    `name` is its key under `sections` in the public document, its anchor on the home page, the name of its template
    `guest_site/sections/<name>.html` and the namespace of its texts `<name>.title` and `<name>.navLabel`.

    `get_content` returns the instance for `serializer_class`, or None to hide the section. The result is cached, so
    it may depend only on the site's local date and on data whose change raises `Site.content_version`.
    """

    name: str
    get_content: Callable[[Site], Any]
    serializer_class: type[Serializer]
    stylesheets: tuple[str, ...] = ()
    scripts: tuple[str, ...] = ()
    # A floating section, such as a player, follows the footer and has no heading and no navigation link.
    is_floating: bool = False

    @property
    def template_name(self) -> str:
        return f"guest_site/sections/{self.name}.html"
