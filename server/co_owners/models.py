from django.db import models

from accounts.models import User
from core.models import BaseModel
from sites.models import Site


class CoOwnerInvitation(BaseModel):
    """An offer to whoever signs in as `email`. It needs no token, since signing in proves control of the address."""

    site = models.OneToOneField(Site, on_delete=models.CASCADE, related_name="co_owner_invitation")
    inviter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    email = models.EmailField(db_index=True)
    expires_at = models.DateTimeField()
