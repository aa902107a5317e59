"""The child process of sandbox.py. It writes one JSON message a line to standard output."""

import gc
import json
import resource
import signal
import sys
from dataclasses import asdict
from pathlib import Path

from chalkline.core.errors import InvalidInputError
from chalkline.question_imports.pdf.pipeline import parse_pdf


def write_message(**fields: object) -> None:
    print(json.dumps(fields), flush=True)


def apply_limits(timeout_seconds: int, max_memory_bytes: int) -> None:
    # The default action of SIGALRM ends the process inside PDFium too, and without its parent.
    signal.alarm(timeout_seconds)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Only Linux enforces RLIMIT_AS.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (max_memory_bytes, max_memory_bytes))


def main() -> None:
    path, output_directory, timeout_seconds, max_memory_bytes = sys.argv[1:]
    apply_limits(int(timeout_seconds), int(max_memory_bytes))
    # The words of every page live until the end, so frequent collections would find nothing.
    gc.set_threshold(100_000)
    try:
        parsed = parse_pdf(
            Path(path), Path(output_directory), lambda ratio: write_message(progress=ratio)
        )
    except InvalidInputError as error:
        write_message(code=error.code, message=error.message)
    else:
        write_message(result=asdict(parsed))


if __name__ == "__main__":
    main()
