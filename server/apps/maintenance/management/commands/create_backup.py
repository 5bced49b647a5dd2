from django.core.management import BaseCommand, CommandError

from apps.maintenance.backup import create_backup
from apps.maintenance.errors import BackupError


class Command(BaseCommand):
    help = "Backs up the database and the uploaded files, and prints the path of the backup."

    def handle(self, *args: object, **options: object) -> None:
        try:
            self.stdout.write(str(create_backup()))
        except (BackupError, OSError) as error:
            raise CommandError(error) from error
