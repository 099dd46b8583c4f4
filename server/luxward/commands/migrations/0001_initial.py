import django.utils.timezone
import luxward.commands.models
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='Command',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('origin', models.CharField(choices=[('user', 'USER'), ('automation', 'AUTOMATION')])),
                ('action', models.CharField(choices=[('on', 'ON'), ('off', 'OFF'), ('dim', 'DIM'), ('mode', 'MODE'), ('open_door', 'OPEN_DOOR')])),
                ('value', models.JSONField(default=dict)),
                ('status', models.CharField(choices=[('queued', 'QUEUED'), ('sent', 'SENT'), ('done', 'DONE'), ('failed', 'FAILED'), ('expired', 'EXPIRED')], default='queued')),
                ('error', models.CharField(blank=True, choices=[('gateway_offline', 'GATEWAY_OFFLINE'), ('device_offline', 'DEVICE_OFFLINE'), ('device_error', 'DEVICE_ERROR'), ('cancelled', 'CANCELLED')])),
                ('expires_at', models.DateTimeField(default=luxward.commands.models.compute_expiry)),
                ('ack_at', models.DateTimeField(null=True)),
            ],
        ),
    ]
