from django.urls import path

from catalog import views

urlpatterns = [
    path("catalog", views.CatalogView.as_view()),
    path("catalog-items", views.CatalogItemListView.as_view()),
    path("catalog-ideas", views.CatalogIdeaListView.as_view()),
    path("catalog-ideas/<slug:idea_id>", views.CatalogIdeaView.as_view()),
    path("catalog-pictures", views.CatalogPictureListView.as_view()),
]
