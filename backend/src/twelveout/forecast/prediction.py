"""Riegel's formula and the 12-week gain. All times are unrounded seconds."""

import math
from dataclasses import dataclass

from twelveout.sync.records import DistanceKey, Run

RACE_DISTANCES_M: dict[DistanceKey, float] = {
    "5k": 5000,
    "10k": 10_000,
    "half": 21_097.5,
    "marathon": 42_195,
}
PLAN_WEEK_COUNT = 12
RIEGEL_EXPONENT = 1.06
BASE_GAIN = 0.02
GAIN_PER_WEEKLY_KM = 0.001
MAX_GAIN = 0.1
CURVE_DECAY_PER_WEEK = 0.15


@dataclass(frozen=True)
class Prediction:
    today_s: float
    week12_s: float
    gain_fraction: float
    weekly: list[float]  # The target times of weeks 1 to 12.


def predict_race_time(run: Run, distance: DistanceKey) -> float:
    return run.duration_s * math.pow(RACE_DISTANCES_M[distance] / run.distance_m, RIEGEL_EXPONENT)


def compute_prediction(run: Run, distance: DistanceKey, weekly_km: float) -> Prediction:
    today_s = predict_race_time(run, distance)
    gain_fraction = min(MAX_GAIN, BASE_GAIN + GAIN_PER_WEEKLY_KM * weekly_km)
    weekly = [
        today_s * (1 - gain_fraction * _compute_gain_share(week))
        for week in range(1, PLAN_WEEK_COUNT + 1)
    ]
    return Prediction(today_s, weekly[-1], gain_fraction, weekly)


def _compute_gain_share(week: int) -> float:
    """Return the share of the total gain that is reached in week: 0 at week 0, 1 at week 12."""
    return (1 - math.exp(-CURVE_DECAY_PER_WEEK * week)) / (
        1 - math.exp(-CURVE_DECAY_PER_WEEK * PLAN_WEEK_COUNT)
    )
