import django.utils.timezone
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
                ('cause', models.CharField(choices=[('user', 'USER'), ('wall_switch', 'WALL_SWITCH'), ('scene', 'SCENE'), ('schedule', 'SCHEDULE'), ('schedule_end', 'SCHEDULE_END'), ('closed_day', 'CLOSED_DAY'), ('authorised_entry', 'AUTHORISED_ENTRY'), ('rearming', 'REARMING'), ('intrusion', 'INTRUSION'), ('motion', 'MOTION'), ('vacancy', 'VACANCY'), ('constant_lux', 'CONSTANT_LUX'), ('automation', 'AUTOMATION')])),
                ('actor_name', models.CharField(blank=True, help_text="The user's or the scene's name.")),
                ('action', models.CharField(choices=[('on', 'ON'), ('off', 'OFF'), ('dim', 'DIM'), ('setpoint', 'SETPOINT'), ('mode', 'MODE'), ('scene', 'SCENE'), ('open_door', 'OPEN_DOOR')])),
                ('value', models.JSONField(default=dict)),
                ('status', models.CharField(choices=[('queued', 'QUEUED'), ('sent', 'SENT'), ('done', 'DONE'), ('failed', 'FAILED'), ('expired', 'EXPIRED')], default='queued')),
                ('error', models.CharField(blank=True, choices=[('gateway_offline', 'GATEWAY_OFFLINE'), ('device_offline', 'DEVICE_OFFLINE'), ('device_error', 'DEVICE_ERROR'), ('cancelled', 'CANCELLED')])),
                ('expires_at', models.DateTimeField()),
                ('ack_at', models.DateTimeField(null=True)),
            ],
        ),
    ]
