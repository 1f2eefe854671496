"""Arrival and anomaly alerts, and their snapshots."""
