import django.contrib.postgres.constraints
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('devices', '0001_initial'),
        ('sites', '0001_initial'),
        ('zones', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='device',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='devices', to='sites.site'),
        ),
        migrations.AddField(
            model_name='device',
            name='zone',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='devices', to='zones.zone'),
        ),
        migrations.AddField(
            model_name='gateway',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='gateways', to='sites.site'),
        ),
        migrations.AddField(
            model_name='device',
            name='gateway',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='devices', to='devices.gateway'),
        ),
        migrations.AddField(
            model_name='configrefresh',
            name='gateway',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to='devices.gateway'),
        ),
        migrations.AddField(
            model_name='gatewayinventory',
            name='gateway',
            field=models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, related_name='inventory', to='devices.gateway'),
        ),
        migrations.AddConstraint(
            model_name='gateway',
            constraint=models.UniqueConstraint(condition=models.Q(('removed_at', None)), fields=('serial',), name='unique_gateway_serial'),
        ),
        migrations.AddConstraint(
            model_name='device',
            constraint=models.UniqueConstraint(condition=models.Q(('state', 'removed'), _negated=True), fields=('serial', 'type', 'endpoint'), name='unique_device_address'),
        ),
        migrations.AddConstraint(
            model_name='device',
            constraint=django.contrib.postgres.constraints.ExclusionConstraint(condition=models.Q(('state', 'removed'), _negated=True), expressions=[('serial', '='), ('site', '<>')], name='one_site_per_serial'),
        ),
        migrations.AddConstraint(
            model_name='device',
            constraint=models.CheckConstraint(condition=models.Q(('state', 'removed'), ('zone__isnull', False), _connector='OR'), name='installed_device_has_zone'),
        ),
    ]
