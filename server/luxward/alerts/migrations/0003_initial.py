import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('alerts', '0002_initial'),
        ('sites', '0001_initial'),
        ('zones', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='alert',
            name='site',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='alerts', to='sites.site'),
        ),
        migrations.AddField(
            model_name='alert',
            name='zone',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='zones.zone'),
        ),
        migrations.AddIndex(
            model_name='alert',
            index=models.Index(fields=['site', 'state', '-at'], name='alert_site_state_at'),
        ),
        migrations.AddConstraint(
            model_name='alert',
            constraint=models.UniqueConstraint(condition=models.Q(('is_current', True)), fields=('source_id', 'kind'), name='one_current_alert_per_source'),
        ),
    ]
