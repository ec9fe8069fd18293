"""An SMTP server that delivers nothing. It prints each mail's link and saves its HTML part."""

import asyncio
import re
import time
from email import message_from_bytes, policy
from pathlib import Path
from urllib.parse import quote

import click
from aiosmtpd.smtp import SMTP, Envelope, Session


class MailPrinter:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        parts = {
            part.get_content_subtype(): part.get_content()
            for part in message.walk()
            if part.get_content_maintype() == "text"
        }
        for recipient in envelope.rcpt_tos:
            html_path = self.output_directory / quote(recipient, "@") / f"{time.time_ns()}.html"
            html_path.parent.mkdir(parents=True, exist_ok=True)
            html_path.write_text(parts["html"], encoding="utf-8")
            click.echo(f"To {recipient}: {message['Subject']}")
            for link in [*re.findall(r"https?://\S+", parts["plain"]), html_path.as_uri()]:
                click.echo(f"  {link}")
        return "250 OK"


async def serve_smtp(port: int, handler: MailPrinter) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


@click.command()
@click.argument("port", type=int)
@click.argument("output_directory", type=click.Path(path_type=Path, resolve_path=True))
def run_stand_in(port: int, output_directory: Path) -> None:
    """Accept mail on PORT, and save it under OUTPUT_DIRECTORY."""
    asyncio.run(serve_smtp(port, MailPrinter(output_directory)))


run_stand_in()
