"""The layout that every email shares, as HTML and as plain text."""

from collections.abc import Sequence

from jinja2 import Environment, PackageLoader

from chalkline.messaging.senders import EmailMessage

templates = Environment(loader=PackageLoader("chalkline.messaging"), autoescape=True)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def compose_email(
    *,
    recipient: str,
    subject: str,
    paragraphs: Sequence[str],
    details: Sequence[tuple[str, str]] = (),
    sender_name: str = "Chalkline",
) -> EmailMessage:
    """`details` are (label, value) rows, shown as a table below the paragraphs."""
    html = templates.get_template("email.html").render(
        subject=subject, paragraphs=paragraphs, details=details, sender_name=sender_name
    )
    detail_lines = "\n".join(f"{label}: {value}" for label, value in details)
    text = "\n\n".join(filter(None, [*paragraphs, detail_lines, sender_name]))
    # A header cannot hold a line break, and "=?" would start an RFC 2047 encoded word.
    header = collapse_whitespace(subject).replace("=?", "= ?")
    return EmailMessage(recipient=recipient, subject=header, text=text, html=html)
