from rest_framework import serializers

from assistance.models import SetupJob, SetupSection
from audit.models import AuditEntry
from core.serializers import BoundedListField, ModelOutputSerializer


class SetupJobInputSerializer(serializers.Serializer):
    brief = serializers.CharField(max_length=4000)
    sections = BoundedListField(
        child=serializers.ChoiceField(SetupSection.choices), max_length=len(SetupSection), default=list
    )


class SetupJobSerializer(ModelOutputSerializer):
    assignee_name = serializers.CharField(source="assignee.name", default="", read_only=True)

    class Meta:
        model = SetupJob
        fields = ["id", "brief", "sections", "status", "assignee_name", "created_at", "started_at", "ended_at"]


class AssistedSetupSerializer(serializers.Serializer):
    job = SetupJobSerializer(allow_null=True, help_text="The latest job, ended or not.")


class StaffActionSerializer(ModelOutputSerializer):
    actor_name = serializers.CharField(source="actor.name")

    class Meta:
        model = AuditEntry
        fields = ["id", "actor_name", "action", "subject", "created_at"]
