from django.urls import path

from albums.views import albums, photos

urlpatterns = [
    path("sites/<uuid:site_id>/albums", albums.AlbumListView.as_view()),
    path("sites/<uuid:site_id>/albums/order", albums.AlbumOrderView.as_view()),
    path("sites/<uuid:site_id>/albums/<uuid:album_id>", albums.AlbumView.as_view()),
    path("sites/<uuid:site_id>/albums/<uuid:album_id>/photos", photos.PhotoListView.as_view()),
    path("sites/<uuid:site_id>/albums/<uuid:album_id>/photos/order", photos.PhotoOrderView.as_view()),
    path("sites/<uuid:site_id>/albums/<uuid:album_id>/photos/delete", photos.PhotoDeletionView.as_view()),
    path("sites/<uuid:site_id>/photos/<uuid:photo_id>", photos.PhotoView.as_view()),
    path("sites/<uuid:site_id>/photos/<uuid:photo_id>/edit", photos.PhotoEditView.as_view()),
    path("sites/<uuid:site_id>/photos/<uuid:photo_id>/filter-thumbnails", photos.FilterThumbnailListView.as_view()),
    path("sites/<uuid:site_id>/photos/<uuid:photo_id>/filter-preview", photos.FilterPreviewView.as_view()),
]
