"""Factories and helpers shared by the tests of every app."""
