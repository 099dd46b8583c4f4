import django.utils.timezone
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='Scene',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('name', models.CharField(max_length=60)),
                ('icon', models.CharField(choices=[('lightbulb', 'LIGHTBULB'), ('sunrise', 'SUNRISE'), ('sun', 'SUN'), ('moon', 'MOON'), ('presentation', 'PRESENTATION'), ('meeting', 'MEETING'), ('cleaning', 'CLEANING'), ('coffee', 'COFFEE'), ('shopping', 'SHOPPING'), ('delivery', 'DELIVERY'), ('party', 'PARTY'), ('leaf', 'LEAF')], default='lightbulb')),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='SceneAction',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('action', models.CharField()),
                ('value', models.JSONField(default=dict)),
            ],
        ),
    ]
