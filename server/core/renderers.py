from collections.abc import Mapping
from typing import Any

from rest_framework.renderers import JSONRenderer


class ReleasingJSONRenderer(JSONRenderer):
    """Frees `response.data` once it is encoded.

    A DRF response is part of a reference cycle, so a long list would stay in memory until a full garbage collection.
    """

    def render(
        self, data: Any, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None
    ) -> bytes:
        content = super().render(data, accepted_media_type, renderer_context)
        if renderer_context:
            renderer_context["response"].data = None
        return content
