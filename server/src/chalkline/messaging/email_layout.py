"""The layout that every email shares, as HTML and as plain text."""

from collections.abc import Sequence

from jinja2 import Environment, PackageLoader

from chalkline.messaging.senders import EmailMessage

templates = Environment(loader=PackageLoader("chalkline.messaging"), autoescape=True)


def compose_email(
    *, recipient: str, subject: str, paragraphs: Sequence[str], sender_name: str = "Chalkline"
) -> EmailMessage:
    # A line break is not valid in a header.
    subject = " ".join(subject.split())
    html = templates.get_template("email.html").render(
        subject=subject, paragraphs=paragraphs, sender_name=sender_name
    )
    text = "\n\n".join([*paragraphs, sender_name])
    return EmailMessage(recipient=recipient, subject=subject, text=text, html=html)
