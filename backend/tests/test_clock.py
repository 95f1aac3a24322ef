from datetime import UTC, date, datetime

import pytest

from twelveout.clock import get_local_date


@pytest.mark.parametrize(
    ("timezone_name", "expected_day"),
    [("Asia/Kolkata", 4), ("GMT+05:30", 3), ("+05:30", 3), ("Etc/Unknown", 3), ("Asia", 3)],
)
def test_local_date_is_in_utc_unless_the_name_is_iana(timezone_name, expected_day):
    time = datetime(2025, 3, 3, 23, tzinfo=UTC)

    assert get_local_date(time, timezone_name) == date(2025, 3, expected_day)
