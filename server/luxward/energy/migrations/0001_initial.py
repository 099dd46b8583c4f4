import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='BaselineDay',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('date', models.DateField()),
                ('kwh', models.FloatField()),
            ],
        ),
        migrations.CreateModel(
            name='EnergyBucket',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('start', models.DateTimeField()),
                ('kwh', models.FloatField(default=0)),
                ('covered_seconds', models.FloatField(default=0, help_text='Time between accepted readings.')),
                ('covered_until', models.DateTimeField()),
                ('anchor_at', models.DateTimeField(help_text='The earliest reading that contributes.')),
            ],
        ),
        migrations.CreateModel(
            name='OccupancyBucket',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('start', models.DateTimeField()),
                ('occupied_seconds', models.FloatField(default=0)),
                ('known_seconds', models.FloatField(default=0, help_text='Time with a sensor online.')),
            ],
        ),
        migrations.CreateModel(
            name='RollupRequest',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('since', models.DateTimeField()),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
