import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('devices', '0002_initial'),
        ('scenes', '0001_initial'),
        ('sites', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='scene',
            name='site',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='scenes', to='sites.site'),
        ),
        migrations.AddField(
            model_name='sceneaction',
            name='device',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='scene_actions', to='devices.device'),
        ),
        migrations.AddField(
            model_name='sceneaction',
            name='scene',
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='actions', to='scenes.scene'),
        ),
        migrations.AddConstraint(
            model_name='sceneaction',
            constraint=models.UniqueConstraint(fields=('scene', 'device'), name='one_action_per_device'),
        ),
    ]
