import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('scenes', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Schedule',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('days', django.contrib.postgres.fields.ArrayField(base_field=models.PositiveSmallIntegerField(), size=None)),
                ('start', models.TimeField()),
                ('end', models.TimeField()),
                ('ends_next_day', models.BooleanField(default=False)),
                ('target_mode', models.CharField(blank=True, choices=[('auto', 'AUTO'), ('manual', 'MANUAL'), ('stealth', 'STEALTH'), ('antitheft', 'ANTITHEFT'), ('off', 'OFF')])),
                ('enabled', models.BooleanField(default=True)),
                ('revision', models.PositiveIntegerField(default=1)),
                ('scene', models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='schedules', to='scenes.scene')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
