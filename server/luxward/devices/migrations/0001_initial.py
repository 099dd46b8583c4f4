import django.utils.timezone
import luxward.core.dataclass_field
import luxward.devices.models
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='ConfigRefresh',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='Device',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('serial', models.CharField()),
                ('endpoint', models.CharField(blank=True)),
                ('type', models.CharField(choices=[('light', 'LIGHT'), ('aircon', 'AIRCON'), ('pir', 'PIR'), ('lux', 'LUX'), ('temp', 'TEMP'), ('meter', 'METER'), ('door', 'DOOR'), ('camera', 'CAMERA')])),
                ('name', models.CharField(max_length=60)),
                ('stream_url', models.CharField(blank=True)),
                ('settings', luxward.core.dataclass_field.DataclassField(default=luxward.devices.models.DeviceSettings, schema=luxward.devices.models.DeviceSettings)),
                ('state', models.CharField(choices=[('pending', 'PENDING'), ('online', 'ONLINE'), ('offline', 'OFFLINE'), ('removed', 'REMOVED')], default='pending')),
                ('state_changed_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('is_reported_online', models.BooleanField(default=False, help_text='Stays true while only the gateway is offline.')),
                ('last_reading', models.JSONField(default=dict, help_text='Latest state and sensor values.')),
                ('last_seen_at', models.DateTimeField(null=True)),
                ('state_reported_at', models.DateTimeField(null=True)),
                ('reading_at', models.DateTimeField(null=True)),
                ('reading_changed_at', models.DateTimeField(null=True)),
                ('is_out_of_range', models.BooleanField(default=False)),
                ('alert_due_at', models.DateTimeField(db_index=True, help_text='End of the delay.', null=True)),
                ('confirmed_target', models.JSONField(help_text='Action and value of the command that produced the present state.', null=True)),
                ('confirmed_command_at', models.DateTimeField(help_text='Creation time of the newest command that the device has executed.', null=True)),
                ('failure_count', models.PositiveIntegerField(default=0)),
                ('retry_at', models.DateTimeField(help_text='Automation sends nothing before this.', null=True)),
                ('revision', models.PositiveBigIntegerField(default=1)),
            ],
        ),
        migrations.CreateModel(
            name='Gateway',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('serial', models.CharField()),
                ('name', models.CharField(max_length=60)),
                ('status', models.CharField(choices=[('online', 'ONLINE'), ('offline', 'OFFLINE')], default='offline')),
                ('last_seen_at', models.DateTimeField(null=True)),
                ('firmware', models.CharField(blank=True)),
                ('last_sequence', models.PositiveBigIntegerField(default=0)),
                ('has_backlog', models.BooleanField(default=False, help_text='The last report had `hasMore`.')),
                ('removed_at', models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name='GatewayInventory',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('devices', models.JSONField(default=list)),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
