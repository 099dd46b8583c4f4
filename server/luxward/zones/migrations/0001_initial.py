import django.db.models.deletion
import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('sites', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Zone',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
                ('artwork', models.CharField(choices=[('corridor', 'CORRIDOR'), ('empty', 'EMPTY'), ('hotel', 'HOTEL'), ('lobby', 'LOBBY'), ('meeting', 'MEETING'), ('office', 'OFFICE'), ('parking', 'PARKING'), ('store', 'STORE'), ('supermarket', 'SUPERMARKET'), ('warehouse', 'WAREHOUSE')])),
                ('vacancy_timeout_min', models.PositiveSmallIntegerField(default=10)),
                ('mode', models.CharField(choices=[('auto', 'AUTO'), ('manual', 'MANUAL')], default='auto')),
                ('mode_selected_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('override_started_at', models.DateTimeField(null=True)),
                ('override_actor_name', models.CharField(blank=True, help_text='Blank for a wall switch.')),
                ('occupancy_status', models.CharField(choices=[('occupied', 'OCCUPIED'), ('empty', 'EMPTY'), ('unknown', 'UNKNOWN'), ('no_sensor', 'NO_SENSOR')], default='no_sensor')),
                ('presence_started_at', models.DateTimeField(null=True)),
                ('motion_ended_at', models.DateTimeField(null=True)),
                ('status_code', models.CharField(default='no_lights')),
                ('status_until', models.DateTimeField(null=True)),
                ('next_evaluation_at', models.DateTimeField(db_index=True, null=True)),
                ('revision', models.PositiveBigIntegerField(default=1)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('site', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='zones', to='sites.site')),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
