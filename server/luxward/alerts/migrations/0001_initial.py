import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Alert',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('kind', models.CharField(choices=[('offline', 'OFFLINE'), ('intrusion', 'INTRUSION'), ('temp_range', 'TEMP_RANGE'), ('door_forced', 'DOOR_FORCED'), ('low_battery', 'LOW_BATTERY')])),
                ('state', models.CharField(choices=[('open', 'OPEN'), ('acked', 'ACKED'), ('cleared', 'CLEARED')], default='open')),
                ('source_id', models.UUIDField(help_text='The gateway, the zone of an intrusion, or the device.')),
                ('source_name', models.CharField()),
                ('is_current', models.BooleanField(default=True, help_text='Repeats are counted in this alert.')),
                ('at', models.DateTimeField()),
                ('last_at', models.DateTimeField()),
                ('count', models.PositiveIntegerField(default=1)),
                ('value', models.FloatField(help_text='Degrees Celsius or battery percent.', null=True)),
                ('ack_by_name', models.CharField(blank=True)),
                ('ack_at', models.DateTimeField(null=True)),
                ('cleared_at', models.DateTimeField(null=True)),
                ('push_due_at', models.DateTimeField(db_index=True, null=True)),
                ('revision', models.PositiveIntegerField(default=0)),
                ('ack_by', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
        ),
    ]
