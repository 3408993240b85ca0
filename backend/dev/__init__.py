"""The development entry point and its stand-ins. `flask --app dev` finds `create_app` here."""

from dev.app import create_app

__all__ = ["create_app"]
