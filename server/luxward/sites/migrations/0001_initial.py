import django.contrib.postgres.fields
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
            name='Site',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
                ('type', models.CharField(choices=[('store', 'STORE'), ('office', 'OFFICE'), ('condo_common', 'CONDO_COMMON'), ('supermarket', 'SUPERMARKET'), ('parking', 'PARKING'), ('warehouse', 'WAREHOUSE'), ('hotel', 'HOTEL')])),
                ('timezone', models.CharField(help_text='IANA name.')),
                ('lat', models.FloatField(null=True)),
                ('lng', models.FloatField(null=True)),
                ('baseline_kwh_per_day', models.FloatField(null=True)),
                ('tariff_per_kwh', models.FloatField(null=True)),
                ('currency', models.CharField(blank=True, help_text='ISO 4217 code.')),
                ('sub_meter_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('max_light_level', models.PositiveSmallIntegerField(default=100)),
                ('min_cooling_setpoint_c', models.FloatField(default=16)),
                ('max_heating_setpoint_c', models.FloatField(default=30)),
                ('rolled_up_at', models.DateTimeField(null=True)),
                ('deleted_at', models.DateTimeField(help_text='A task is deleting its records.', null=True)),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='Membership',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('email', models.EmailField(help_text='Lower case.', max_length=254)),
                ('role', models.CharField(choices=[('owner', 'OWNER'), ('manager', 'MANAGER'), ('occupant', 'OCCUPANT')])),
                ('status', models.CharField(choices=[('invited', 'INVITED'), ('active', 'ACTIVE'), ('revoked', 'REVOKED')])),
                ('invite_code', models.CharField(blank=True, db_index=True)),
                ('expires_at', models.DateTimeField(null=True)),
                ('muted_alert_kinds', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(), default=list, size=None)),
                ('invited_by', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('user', models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='memberships', to=settings.AUTH_USER_MODEL)),
            ],
        ),
    ]
