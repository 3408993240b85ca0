"""Clubs, teams, memberships and team fixtures."""
