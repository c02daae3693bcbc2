from django.urls import re_path

from cards import image_views
from cards.models import CardKind

TOKEN = r"(?P<token>[\w.-]+)"
KIND = f"(?P<kind>{'|'.join(CardKind.values)})"
EXTENSION = "(?P<extension>jpg|pdf)"

urlpatterns = [
    re_path(rf"^sites/{TOKEN}/{KIND}\.{EXTENSION}$", image_views.serve_card),
    re_path(rf"^sites/{TOKEN}/link-preview\.jpg$", image_views.serve_link_preview),
    re_path(rf"^guests/(?P<link_token>[\w-]+)/invitation\.{EXTENSION}$", image_views.serve_personal_card),
    re_path(rf"^samples/{TOKEN}/(?P<layout_id>[\w-]+)/{KIND}\.jpg$", image_views.serve_sample_card),
]
