"""Celery and backup settings."""
