import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('commands', '0002_initial'),
        ('sites', '0001_initial'),
        ('zones', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='command',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='commands', to='sites.site'),
        ),
        migrations.AddField(
            model_name='command',
            name='zone',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='commands', to='zones.zone'),
        ),
        migrations.AddIndex(
            model_name='command',
            index=models.Index(condition=models.Q(('status__in', ('queued', 'sent'))), fields=['expires_at'], name='pending_command_expiry'),
        ),
        migrations.AddIndex(
            model_name='command',
            index=models.Index(condition=models.Q(('action', 'scene')), fields=['site', '-created_at'], name='scene_run'),
        ),
    ]
