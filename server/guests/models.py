from typing import TypedDict

from django.db import models

from core.models import BaseModel
from guests.codes import INVITE_CODE_LENGTH, INVITE_CODE_PATTERN, generate_link_token
from sites.models import Site

MAX_GUEST_COUNT = 5000
MAX_SEAT_COUNT = 10
MAX_NAME_LENGTH = 120
MAX_GROUP_LENGTH = 60
MAX_DIETARY_LENGTH = 200


class Rsvp(models.TextChoices):
    PENDING = "pending"
    YES = "yes"
    NO = "no"


class RsvpSource(models.TextChoices):
    SITE = "site"
    APP = "app"
    PHONE = "phone"


class SeatAnswer(TypedDict):
    name: str
    attending: bool | None
    dietary: str


class Guest(BaseModel):
    """One invitation, for 1 to 10 people."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="guests")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    search_text = models.TextField(help_text="The folded words of the name and of the seats' names.")
    group = models.CharField(max_length=MAX_GROUP_LENGTH, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=20, blank=True)
    seats = models.PositiveSmallIntegerField(default=1)
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH)
    link_token = models.CharField(max_length=32, default=generate_link_token)
    import_key = models.CharField(max_length=32, blank=True, help_text="Identifies its imported row after edits.")

    rsvp = models.CharField(max_length=10, choices=Rsvp, default=Rsvp.PENDING)
    seats_confirmed = models.PositiveSmallIntegerField(default=0)
    seat_answers = models.JSONField(default=list, help_text="One SeatAnswer for each seat.")
    rsvp_source = models.CharField(max_length=10, choices=RsvpSource, null=True)  # noqa: DJ001
    answered_at = models.DateTimeField(null=True)

    save_the_date_sent_at = models.DateTimeField(null=True)
    invited_at = models.DateTimeField(null=True)
    reminded_at = models.DateTimeField(null=True)
    is_unsubscribed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["invite_code"], name="guest_invite_code_unique"),
            models.UniqueConstraint(fields=["link_token"], name="guest_link_token_unique"),
            models.CheckConstraint(
                condition=models.Q(invite_code__regex=INVITE_CODE_PATTERN.pattern), name="guest_invite_code_format"
            ),
            models.CheckConstraint(condition=models.Q(seats__range=(1, MAX_SEAT_COUNT)), name="guest_seats_range"),
            models.CheckConstraint(
                condition=models.Q(rsvp="yes", seats_confirmed__gte=1, seats_confirmed__lte=models.F("seats"))
                | (~models.Q(rsvp="yes") & models.Q(seats_confirmed=0)),
                name="guest_seats_confirmed_matches_rsvp",
            ),
        ]


class RsvpRecord(BaseModel):
    """One answer in a guest's history."""

    guest = models.ForeignKey(Guest, on_delete=models.CASCADE, related_name="rsvp_records")
    rsvp = models.CharField(max_length=10, choices=Rsvp)
    seats_confirmed = models.PositiveSmallIntegerField()
    seat_answers = models.JSONField()
    source = models.CharField(max_length=10, choices=RsvpSource)

    class Meta:
        ordering = ["-created_at"]
