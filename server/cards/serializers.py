from rest_framework import serializers

from cards.models import MAX_HEADLINE_LENGTH, MAX_MESSAGE_LENGTH
from core.serializers import SingleLineField
from layouts.serializers import PresentationSerializer
from uploads.serializers import ImageSerializer


class CardWordingInputSerializer(serializers.Serializer):
    """A null field returns to its default."""

    headline = SingleLineField(max_length=MAX_HEADLINE_LENGTH, allow_blank=True, allow_null=True)
    message = SingleLineField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True, allow_null=True)


class CardWordingSerializer(serializers.Serializer):
    headline = serializers.CharField()
    message = serializers.CharField()


class CardFilesSerializer(serializers.Serializer):
    image_url = serializers.CharField()
    pdf_url = serializers.CharField()


class CardSerializer(CardFilesSerializer):
    wording = CardWordingSerializer()
    default_wording = CardWordingSerializer()


class SiteCardsSerializer(serializers.Serializer):
    save_the_date = CardSerializer()
    invitation = CardSerializer()


class BannerSerializer(serializers.Serializer):
    presentation = PresentationSerializer()
    cover = ImageSerializer(allow_null=True)


class LayoutPreviewSerializer(BannerSerializer):
    save_the_date_url = serializers.CharField()
    invitation_url = serializers.CharField()
