from rest_framework import serializers


class PictureSerializer(serializers.Serializer):
    id = serializers.CharField()
    url = serializers.CharField(help_text="A square image with a transparent background.")
    tint = serializers.CharField(help_text="The background colour, as #RRGGBB.")
