from django.urls import path

from sites.views import events, live_updates, sites

urlpatterns = [
    path("live-token", live_updates.LiveTokenView.as_view()),
    path("sites", sites.SiteListView.as_view()),
    path("sites/slug-available", sites.SlugAvailabilityView.as_view()),
    path("sites/<uuid:site_id>", sites.SiteView.as_view()),
    path("sites/<uuid:site_id>/layout", sites.SiteLayoutView.as_view()),
    path("sites/<uuid:site_id>/publish", sites.SitePublishView.as_view()),
    path("sites/<uuid:site_id>/unpublish", sites.SiteUnpublishView.as_view()),
    path("sites/<uuid:site_id>/events", events.EventListView.as_view()),
    path("sites/<uuid:site_id>/events/<uuid:event_id>", events.EventView.as_view()),
]
