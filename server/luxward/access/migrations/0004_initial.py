import django.db.models.deletion
import django.db.models.functions.text
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('access', '0003_initial'),
        ('devices', '0001_initial'),
        ('sites', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name='accessevent',
            name='site',
            field=models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='access_events', to='sites.site'),
        ),
        migrations.AddField(
            model_name='accessevent',
            name='user',
            field=models.ForeignKey(db_index=False, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL),
        ),
        migrations.AddField(
            model_name='accessgroup',
            name='members',
            field=models.ManyToManyField(related_name='groups', to='sites.membership'),
        ),
        migrations.AddField(
            model_name='accessgroup',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='access_groups', to='sites.site'),
        ),
        migrations.AddField(
            model_name='doorgrant',
            name='device',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='grants', to='devices.device'),
        ),
        migrations.AddField(
            model_name='doorgrant',
            name='group',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='grants', to='access.accessgroup'),
        ),
        migrations.AddField(
            model_name='doorgrant',
            name='membership',
            field=models.ForeignKey(null=True, on_delete=django.db.models.deletion.CASCADE, related_name='grants', to='sites.membership'),
        ),
        migrations.AddField(
            model_name='doorgrant',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='door_grants', to='sites.site'),
        ),
        migrations.AddField(
            model_name='doorsettings',
            name='device',
            field=models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, related_name='door_settings', to='devices.device'),
        ),
        migrations.AddIndex(
            model_name='accessevent',
            index=models.Index(fields=['site', '-at'], name='access_event_site_at'),
        ),
        migrations.AddIndex(
            model_name='accessevent',
            index=models.Index(fields=['device', '-at'], name='access_event_device_at'),
        ),
        migrations.AddIndex(
            model_name='accessevent',
            index=models.Index(fields=['user', '-at'], name='access_event_user_at'),
        ),
        migrations.AddConstraint(
            model_name='accessgroup',
            constraint=models.UniqueConstraint(models.F('site'), django.db.models.functions.text.Lower('name'), name='unique_group_name'),
        ),
        migrations.AddConstraint(
            model_name='doorgrant',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('end__gt', models.F('start')), ('ends_next_day', False)), models.Q(('end__lte', models.F('start')), ('ends_next_day', True)), _connector='OR'), name='doorgrant_lasts_up_to_24_hours'),
        ),
        migrations.AddConstraint(
            model_name='doorgrant',
            constraint=models.CheckConstraint(condition=models.Q(('membership__isnull', True), ('group__isnull', True), _connector='XOR'), name='grant_has_one_holder'),
        ),
    ]
