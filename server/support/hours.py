"""The support team's hours. The phone app reads the same hours.json, so that it can answer offline."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

SCHEDULE = json.loads(Path(__file__).with_name("hours.json").read_bytes())
TIME_ZONE = ZoneInfo(SCHEDULE["time_zone"])


@dataclass(frozen=True)
class SupportStatus:
    is_open: bool
    opens_at: datetime | None
    closes_at: datetime | None


def get_support_status(now: datetime) -> SupportStatus:
    """Periods are half-open: support is closed at the closing hour itself."""
    opens_at, closes_at = next(period for period in iterate_periods(now) if now < period[1])
    if opens_at <= now:
        return SupportStatus(is_open=True, opens_at=None, closes_at=closes_at)
    return SupportStatus(is_open=False, opens_at=opens_at, closes_at=None)


def iterate_periods(now: datetime) -> Iterator[tuple[datetime, datetime]]:
    """Yield the opening and closing time of each period, from the date of `now` to one week later."""
    for day_offset in range(8):
        day = now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
        for period in SCHEDULE["periods"]:
            if day.isoweekday() in period["iso_weekdays"]:
                yield (
                    datetime.combine(day, time(period["opening_hour"]), TIME_ZONE),
                    datetime.combine(day, time(period["closing_hour"]), TIME_ZONE),
                )
