import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('devices', '0002_initial'),
        ('energy', '0001_initial'),
        ('sites', '0001_initial'),
        ('zones', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='baselineday',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='baseline_days', to='sites.site'),
        ),
        migrations.AddField(
            model_name='energybucket',
            name='meter',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='energy_buckets', to='devices.device'),
        ),
        migrations.AddField(
            model_name='occupancybucket',
            name='zone',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='zones.zone'),
        ),
        migrations.AddField(
            model_name='rolluprequest',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='rollup_requests', to='sites.site'),
        ),
        migrations.AddConstraint(
            model_name='baselineday',
            constraint=models.UniqueConstraint(fields=('site', 'date'), name='unique_baseline_day'),
        ),
        migrations.AddConstraint(
            model_name='energybucket',
            constraint=models.UniqueConstraint(fields=('meter', 'start'), name='unique_energy_bucket'),
        ),
        migrations.AddConstraint(
            model_name='occupancybucket',
            constraint=models.UniqueConstraint(fields=('zone', 'start'), name='unique_occupancy_bucket'),
        ),
    ]
