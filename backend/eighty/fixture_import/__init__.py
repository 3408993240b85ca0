"""Fixture import: readers make entries, entries become games, and games are compared."""
