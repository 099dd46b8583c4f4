from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='ZoneTransition',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('signal', models.CharField(choices=[('occupied', 'OCCUPIED'), ('lit', 'LIT')])),
                ('value', models.BooleanField(help_text='Null while occupancy is unknown.', null=True)),
                ('at', models.DateTimeField()),
            ],
        ),
    ]
