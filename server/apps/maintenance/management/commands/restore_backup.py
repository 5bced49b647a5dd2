from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser, call_command

from apps.maintenance.errors import BackupError
from apps.maintenance.restore import restore_backup


class Command(BaseCommand):
    help = "Restores a backup, unpairs every device and prints a setup code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="A file written by create_backup.")
        parser.add_argument("--replace", action="store_true", help="Discard the database's contents.")

    def handle(self, *args: object, **options: Any) -> None:  # noqa: ANN401
        try:
            restore_backup(backup_path=options["path"], replace=options["replace"])
        except (BackupError, OSError) as error:
            raise CommandError(error) from error
        call_command("create_setup_code", stdout=self.stdout)
        self.stdout.write("The backup is restored. Pair the parent again, then each child.")
