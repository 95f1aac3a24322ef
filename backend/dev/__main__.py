"""Development entry point: the real backend with stand-ins for the external services."""

import argparse
import logging
import sys
import threading
from contextlib import suppress

import uvicorn

from dev.app import create_dev_app
from dev.keys import load_keys
from dev.mail import MailPrinter
from dev.openapi import OPENAPI_PATH, render_openapi
from dev.prepare import (
    PrerequisiteError,
    check_redis,
    delete_redis_keys,
    drop_database,
    prepare_database,
)
from dev.runtime import DevRuntime
from dev.settings import DevSettings, create_settings
from twelveout.logs import configure_logging
from twelveout.tasks import create_worker


def create_runtime(dev_settings: DevSettings) -> DevRuntime:
    keys = load_keys()
    return DevRuntime(create_settings(dev_settings, keys), keys, dev_settings.stand_in_redis_url)


def prepare_stack(dev_settings: DevSettings) -> None:
    check_redis(dev_settings.redis_url)
    prepare_database(dev_settings.database_url)


def drop_stack(dev_settings: DevSettings) -> None:
    drop_database(dev_settings.database_url)
    settings = create_settings(dev_settings, load_keys())
    delete_redis_keys(dev_settings.redis_url, settings.redis_namespace)


def run_api(dev_settings: DevSettings) -> None:
    runtime = create_runtime(dev_settings)
    app = create_dev_app(runtime)
    print(f"API: {runtime.settings.public_url}", flush=True)
    uvicorn.run(app, host=dev_settings.bind_host, port=dev_settings.api_port, log_config=None)


def run_worker(dev_settings: DevSettings) -> None:
    # The prefork pool is not reliable on macOS or Windows.
    create_worker(create_runtime(dev_settings)).start(["--quiet", "worker", "--pool=solo"])


def run_scheduler(dev_settings: DevSettings) -> None:
    # This scheduler class writes no state file.
    arguments = ["--quiet", "beat", "--scheduler=celery.beat:Scheduler"]
    create_worker(create_runtime(dev_settings)).start(arguments)


def run_local_services(dev_settings: DevSettings) -> None:
    # Imported here to keep moto out of the other processes' start-up time and memory.
    from dev.services import run_services

    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    settings = create_settings(dev_settings, load_keys())
    with run_services(settings, dev_settings.bind_host, dev_settings.s3_port, MailPrinter()):
        print(f"S3: {settings.s3_endpoint_url}. Mail is printed here.", flush=True)
        threading.Event().wait()


def write_openapi(_: DevSettings) -> None:
    OPENAPI_PATH.write_text(render_openapi())


COMMANDS = {
    "prepare": prepare_stack,
    "drop": drop_stack,
    "api": run_api,
    "worker": run_worker,
    "scheduler": run_scheduler,
    "services": run_local_services,
    "openapi": write_openapi,
}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("command", choices=COMMANDS)
    run_command = COMMANDS[parser.parse_args().command]
    dev_settings = DevSettings()
    configure_logging(dev_settings.log_level)
    try:
        with suppress(KeyboardInterrupt):
            run_command(dev_settings)
    except PrerequisiteError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
