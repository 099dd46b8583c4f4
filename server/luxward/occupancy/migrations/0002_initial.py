import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('occupancy', '0001_initial'),
        ('zones', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='zonetransition',
            name='zone',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='transitions', to='zones.zone'),
        ),
        migrations.AddIndex(
            model_name='zonetransition',
            index=models.Index(fields=['zone', 'signal', 'at'], name='transition_zone_signal_at'),
        ),
    ]
