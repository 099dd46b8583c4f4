import django.contrib.postgres.fields
import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='AccessEvent',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('person_name', models.CharField(blank=True, help_text="The user's name at the time.")),
                ('result', models.CharField(choices=[('granted', 'GRANTED'), ('denied', 'DENIED'), ('forced', 'FORCED')])),
                ('method', models.CharField(choices=[('app', 'APP'), ('card', 'CARD'), ('manual', 'MANUAL')])),
                ('reason', models.CharField(blank=True, choices=[('no_grant', 'NO_GRANT'), ('outside_window', 'OUTSIDE_WINDOW'), ('grant_not_started', 'GRANT_NOT_STARTED'), ('grant_expired', 'GRANT_EXPIRED'), ('closed_day', 'CLOSED_DAY'), ('access_revoked', 'ACCESS_REVOKED')])),
                ('disarm_zone_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, help_text='Disarmed when the unlock is confirmed.', size=None)),
                ('at', models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name='AccessGroup',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
            ],
        ),
        migrations.CreateModel(
            name='DoorGrant',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('days', django.contrib.postgres.fields.ArrayField(base_field=models.PositiveSmallIntegerField(), size=None)),
                ('start', models.TimeField()),
                ('end', models.TimeField()),
                ('ends_next_day', models.BooleanField(default=False)),
                ('valid_from', models.DateField(null=True)),
                ('valid_until', models.DateField(help_text='Last day on which the window starts.', null=True)),
                ('valid_on_closed_days', models.BooleanField(default=True)),
                ('disarm_zone_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='DoorSettings',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('unlock_seconds', models.PositiveSmallIntegerField(default=5)),
                ('lat', models.FloatField(null=True)),
                ('lng', models.FloatField(null=True)),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
