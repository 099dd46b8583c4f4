import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import luxward.core.dataclass_field
import luxward_control.zone_state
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
                ('lux_target', models.PositiveSmallIntegerField(null=True)),
                ('daylight_harvest', models.BooleanField(default=True)),
                ('enabled_aircon_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, help_text='Units that were last switched on by hand.', size=None)),
                ('setpoint_c', models.FloatField(null=True)),
                ('aircon_mode', models.CharField(choices=[('cool', 'COOL'), ('heat', 'HEAT'), ('dry', 'DRY'), ('fan', 'FAN'), ('auto', 'AUTO')], default='cool')),
                ('fan_mode', models.CharField(choices=[('auto', 'AUTO'), ('low', 'LOW'), ('medium', 'MEDIUM'), ('high', 'HIGH')], default='auto')),
                ('learn_from_occupancy', models.BooleanField(default=False)),
                ('expected_arrivals', django.contrib.postgres.fields.ArrayField(base_field=models.DateTimeField(), default=list, size=None)),
                ('arrivals_predicted_at', models.DateTimeField(null=True)),
                ('memory', luxward.core.dataclass_field.DataclassField(default=luxward_control.zone_state.ZoneMemory, schema=luxward_control.zone_state.ZoneMemory)),
                ('override_cause', models.CharField(blank=True)),
                ('override_actor_name', models.CharField(blank=True)),
                ('is_calendar_changed', models.BooleanField(default=False)),
                ('due_scene_id', models.UUIDField(db_index=True, help_text='The sweep runs it.', null=True)),
                ('status_code', models.CharField(default='no_lights')),
                ('status_until', models.DateTimeField(null=True)),
                ('is_eco', models.BooleanField(default=False)),
                ('is_lit', models.BooleanField(default=False)),
                ('next_evaluation_at', models.DateTimeField(db_index=True, null=True)),
                ('revision', models.PositiveBigIntegerField(default=1)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('site', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='zones', to='sites.site')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='ClosedDay',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
                ('first_date', models.DateField()),
                ('last_date', models.DateField()),
                ('mode', models.CharField(choices=[('off', 'OFF'), ('antitheft', 'ANTITHEFT')])),
                ('revision', models.PositiveIntegerField(default=1)),
                ('site', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='closed_days', to='sites.site')),
                ('zones', models.ManyToManyField(related_name='closed_days', to='zones.zone')),
            ],
            options={
                'constraints': [models.CheckConstraint(condition=models.Q(('last_date__gte', models.F('first_date'))), name='closed_dates_in_order')],
            },
        ),
        migrations.CreateModel(
            name='ZoneActivity',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('at', models.DateTimeField()),
                ('kind', models.CharField(choices=[('mode_changed', 'MODE_CHANGED'), ('mode_resumed', 'MODE_RESUMED'), ('lights_changed', 'LIGHTS_CHANGED')])),
                ('cause', models.CharField(choices=[('user', 'USER'), ('wall_switch', 'WALL_SWITCH'), ('scene', 'SCENE'), ('schedule', 'SCHEDULE'), ('schedule_end', 'SCHEDULE_END'), ('closed_day', 'CLOSED_DAY'), ('authorised_entry', 'AUTHORISED_ENTRY'), ('rearming', 'REARMING'), ('intrusion', 'INTRUSION'), ('motion', 'MOTION'), ('vacancy', 'VACANCY'), ('constant_lux', 'CONSTANT_LUX'), ('automation', 'AUTOMATION')])),
                ('actor_name', models.CharField(blank=True, help_text="The user's or the scene's name.")),
                ('mode', models.CharField(choices=[('auto', 'AUTO'), ('manual', 'MANUAL'), ('stealth', 'STEALTH'), ('antitheft', 'ANTITHEFT'), ('off', 'OFF')], help_text='The mode after the change.')),
                ('level', models.PositiveSmallIntegerField(null=True)),
                ('device_name', models.CharField(blank=True, help_text='Set if only one light was addressed.')),
                ('zone', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='activity', to='zones.zone')),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('kind', 'mode_changed')), fields=['zone', 'at'], name='mode_change')],
                'constraints': [models.UniqueConstraint(fields=('zone', 'at', 'kind', 'cause'), name='unique_activity')],
            },
        ),
    ]
