import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class SmtpServer:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()
        self.controller = None
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]

    def start(self):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, server_hostname="localhost")
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refused_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def get_text_body(message):
    return message.get_body(["plain"]).get_content()


def get_html_body(message):
    return message.get_body(["html"]).get_content()
