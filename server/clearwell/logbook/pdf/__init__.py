"""Draws a `Logbook` with ReportLab. Lengths are in points."""
