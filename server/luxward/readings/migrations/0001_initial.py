import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('devices', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='Reading',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('kind', models.CharField(choices=[('occupancy', 'OCCUPANCY'), ('temp', 'TEMP'), ('lux', 'LUX'), ('kwh', 'KWH')])),
                ('value', models.FloatField()),
                ('at', models.DateTimeField()),
                ('device', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='readings', to='devices.device')),
            ],
            options={
                'indexes': [models.Index(fields=['device', 'at'], name='reading_device_at')],
            },
        ),
    ]
