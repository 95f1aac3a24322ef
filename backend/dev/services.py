"""Local SMTP and S3 servers. Both keep their data in memory."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from moto.server import ThreadedMotoServer

from twelveout.settings import Settings
from twelveout.storage import FileStorage


@contextmanager
def run_services(
    settings: Settings, s3_host: str, s3_port: int, mail_handler: Message
) -> Iterator[None]:
    with ExitStack() as stack:
        smtp_server = Controller(mail_handler, hostname=settings.smtp_host, port=settings.smtp_port)
        smtp_server.start()
        stack.callback(smtp_server.stop)

        s3_server = ThreadedMotoServer(s3_host, s3_port, verbose=False)
        s3_server.start()
        stack.callback(s3_server.stop)
        FileStorage(settings).client.create_bucket(Bucket=settings.s3_bucket)
        yield
