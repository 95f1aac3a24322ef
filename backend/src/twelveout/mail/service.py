import asyncio
from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from twelveout.settings import Settings

# About a day of retries. A limit ensures that an undeliverable address is not kept forever.
MAX_MAIL_ATTEMPTS = 34
SMTP_TIMEOUT_S = 15

_templates = Environment(
    loader=PackageLoader("twelveout.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def send_mail(
    settings: Settings, recipient: str, subject: str, template_name: str, **variables: object
) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message.set_content(_templates.get_template(template_name).render(variables))
    asyncio.run(
        aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
    )
