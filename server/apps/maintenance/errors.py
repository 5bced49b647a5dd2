class BackupError(Exception):
    """A backup could not be created or restored. The message is meant for the operator."""
