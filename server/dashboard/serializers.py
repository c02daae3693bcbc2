from rest_framework import serializers

from guests.serializers.guests import RsvpCountsSerializer


class DashboardSerializer(serializers.Serializer):
    rsvp_counts = RsvpCountsSerializer()
    gift_total_cents = serializers.IntegerField()
    unread_message_count = serializers.IntegerField()
    event_count = serializers.IntegerField()
    tip_count = serializers.IntegerField()
    track_count = serializers.IntegerField()
    photo_count = serializers.IntegerField()
    gift_item_count = serializers.IntegerField()
    invited_count = serializers.IntegerField()
    has_story = serializers.BooleanField()
    has_cover_photo = serializers.BooleanField()
