"""Parsers for the dates, times and names that people type."""
