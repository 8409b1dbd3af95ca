"""Generated pools and readings, for development and for benchmarks."""
