from django.urls import path

from staff_console.views import phone_rsvp, setup_jobs, tickets

urlpatterns = [
    path("staff/members", tickets.StaffMemberListView.as_view()),
    path("staff/tickets", tickets.StaffTicketListView.as_view()),
    path("staff/tickets/<uuid:ticket_id>", tickets.StaffTicketView.as_view()),
    path("staff/tickets/<uuid:ticket_id>/messages", tickets.StaffTicketMessageListView.as_view()),
    path("staff/tickets/<uuid:ticket_id>/read", tickets.StaffTicketReadView.as_view()),
    path("staff/sites", phone_rsvp.StaffSiteListView.as_view()),
    path("staff/sites/<uuid:site_id>/guests", phone_rsvp.StaffGuestListView.as_view()),
    path("staff/sites/<uuid:site_id>/guests/<uuid:guest_id>/rsvp", phone_rsvp.StaffRsvpView.as_view()),
    path("staff/setup-jobs", setup_jobs.SetupJobListView.as_view()),
    path("staff/setup-jobs/<uuid:job_id>", setup_jobs.SetupJobView.as_view()),
    path("staff/setup-jobs/<uuid:job_id>/start", setup_jobs.SetupJobStartView.as_view()),
    path("staff/setup-jobs/<uuid:job_id>/complete", setup_jobs.SetupJobCompleteView.as_view()),
]
