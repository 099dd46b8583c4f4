import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('access', '0001_initial'),
        ('commands', '0001_initial'),
    ]

    operations = [
        migrations.AddField(
            model_name='accessevent',
            name='command',
            field=models.OneToOneField(null=True, on_delete=django.db.models.deletion.RESTRICT, related_name='access_event', to='commands.command'),
        ),
    ]
