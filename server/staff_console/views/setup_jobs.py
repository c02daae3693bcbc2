from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import StaffView
from assistance.selectors import list_setup_jobs
from assistance.services import complete_setup, start_setup
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from staff_console.selectors import list_queue_jobs
from staff_console.serializers import StaffJobQuerySerializer, StaffSetupJobSerializer


class SetupJobListView(StaffView):
    @extend_schema(
        parameters=[StaffJobQuerySerializer, *PAGE_PARAMETERS], responses=describe_page(StaffSetupJobSerializer)
    )
    def get(self, request: Request) -> Response:
        state = validate_input(StaffJobQuerySerializer, request.query_params)["state"]
        return build_page_response(request, list_queue_jobs(is_active=state == "active"), StaffSetupJobSerializer)


class SetupJobView(StaffView):
    @extend_schema(responses=StaffSetupJobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return Response(StaffSetupJobSerializer(get_object_or_404(list_setup_jobs(), id=job_id)).data)


class SetupJobStartView(StaffView):
    @extend_schema(request=None, responses=StaffSetupJobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        job = start_setup(job=get_object_or_404(list_setup_jobs(), id=job_id), actor=self.user)
        return Response(StaffSetupJobSerializer(job).data)


class SetupJobCompleteView(StaffView):
    @extend_schema(request=None, responses=StaffSetupJobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        job = complete_setup(job=get_object_or_404(list_setup_jobs(), id=job_id), actor=self.user)
        return Response(StaffSetupJobSerializer(job).data)
