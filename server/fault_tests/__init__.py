"""Fault tests, which `npm run test:faults` runs. docs/development.md gives the method."""
