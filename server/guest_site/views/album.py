from uuid import UUID

from django.core.paginator import Paginator
from django.http import HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from albums.models import Album
from albums.selectors import list_public_photo_rows
from albums.serializers import PublicPhotoSerializer
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.views import PublicView
from guest_site.pages import SitePageView
from guest_site.requests import SiteRequest
from sites.selectors import get_published_site
from uploads.templatetags.images import build_srcset

# A multiple of the mosaic's cycle of 9 photos and of the grid's 3 or 4 columns.
PHOTOS_PER_PAGE = 72


class AlbumPageView(SitePageView):
    def get(self, request: SiteRequest, album_id: UUID) -> HttpResponse:
        album = Album.objects.filter(site_id=request.site_state.site_id, id=album_id).first()
        if album is None:
            return self.render_not_found()
        page = Paginator(list_public_photo_rows(album=album), PHOTOS_PER_PAGE).get_page(request.GET.get("page"))
        context = {"album": album, "page": page, "photos": PublicPhotoSerializer(page, many=True).data}
        return self.render("guest_site/album/page.html", context)


@method_decorator(gzip_page, name="get")
class AlbumSlidesView(SitePageView):
    """Lists the whole album for the viewer, which goes beyond the photos on the page."""

    def get(self, request: SiteRequest, album_id: UUID) -> HttpResponse:
        album = get_object_or_404(Album, site_id=request.site_state.site_id, id=album_id)
        photos = PublicPhotoSerializer(list_public_photo_rows(album=album), many=True).data
        slides = [{"srcset": build_srcset(photo), "caption": photo["caption"]} for photo in photos]
        return JsonResponse({"slides": slides}, headers={"Cache-Control": "no-store", "X-Robots-Tag": "noindex"})


class PublicPhotoListView(PublicView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(PublicPhotoSerializer))
    def get(self, request: Request, slug: str, album_id: UUID) -> Response:
        album = get_object_or_404(get_published_site(slug=slug).albums, id=album_id)
        return build_page_response(request, list_public_photo_rows(album=album), PublicPhotoSerializer)
