"""Prometheus metrics. The histogram and the counter belong to one API process; the gauges describe the database."""

from prometheus_client import Counter, Gauge, Histogram

RING_LATENCY_SECONDS = Histogram(
    "kalitka_ring_latency_seconds",
    "Time from a call's start on the media node to its event on a phone's connection.",
    buckets=(0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10),
)
DOOR_PULSES = Counter("kalitka_door_pulses", "Relay requests by outcome.", ["outcome"])
PANELS = Gauge("kalitka_panels", "Panels by SIP registration.", ["registered"])
RECORDER_LAG_SECONDS = Gauge(
    "kalitka_recorder_lag_seconds", "Greatest age of an online camera's newest footage.", ["media_node"]
)
PENDING_PAYMENTS = Gauge("kalitka_pending_payments", "Payments that the bank has not confirmed or declined.")
