from django.urls import path

from layouts import asset_views

urlpatterns = [
    path("<slug:version>/artwork/<slug:layout_id>/<slug:artwork_name>.svg", asset_views.serve_artwork_svg),
    path("<slug:version>/artwork/<slug:layout_id>/<slug:artwork_name>.webp", asset_views.serve_artwork_webp),
    path("<slug:version>/artwork/<slug:layout_id>/<slug:artwork_name>.compact.webp", asset_views.serve_compact_artwork),
    path("<slug:version>/fonts/<slug:typeface_id>.<str:extension>", asset_views.serve_font),
    path("<slug:version>/thumbnails/<slug:layout_id>/<slug:locale>.webp", asset_views.serve_thumbnail),
]
