import email.message

from aiosmtpd.handlers import Message


def get_mail_text(message: email.message.Message) -> str:
    """Return the body without its transfer encoding, which breaks links across lines."""
    payload = message.get_payload(decode=True)
    return payload.decode() if isinstance(payload, bytes) else ""


class MailPrinter(Message):
    def handle_message(self, message: email.message.Message) -> None:
        header = f"To: {message['To']}\nSubject: {message['Subject']}"
        print(f"{header}\n\n{get_mail_text(message)}", flush=True)
