from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("uploads", "0002_media_details")]

    operations = [
        migrations.AddField(model_name="pendingfiledeletion", name="file_names", field=models.JSONField(default=list)),
        migrations.RunSQL("UPDATE uploads_pendingfiledeletion SET file_names = jsonb_build_array(file_name)"),
        migrations.RemoveField(model_name="pendingfiledeletion", name="file_name"),
    ]
