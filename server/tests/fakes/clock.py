from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 3, 14, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
