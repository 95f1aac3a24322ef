import time

POLL_INTERVAL_S = 0.01


def wait_until(condition):
    """Poll until condition() is true. The pytest timeout fails a test in which it never is."""
    while not condition():
        time.sleep(POLL_INTERVAL_S)
