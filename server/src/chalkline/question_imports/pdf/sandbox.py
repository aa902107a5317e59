"""Parses an untrusted PDF in a child process that has time and memory limits.

Celery's prefork workers are daemonic and cannot use multiprocessing, hence subprocess.
"""

import json
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path

from pydantic import TypeAdapter

from chalkline.core.errors import InvalidInputError
from chalkline.core.limits import MEBIBYTE
from chalkline.question_imports.parsing.results import ParsedFile

TIMEOUT_SECONDS = 120
MAX_MEMORY_BYTES = 1024 * MEBIBYTE
PROCESS_MODULE = "chalkline.question_imports.pdf.process"
PARSED_FILE_ADAPTER = TypeAdapter(ParsedFile)


def parse_pdf_in_sandbox(
    path: Path, output_directory: Path, report_progress: Callable[[float], None]
) -> ParsedFile:
    arguments = map(str, (path, output_directory, TIMEOUT_SECONDS, MAX_MEMORY_BYTES))
    command = [sys.executable, "-P", "-m", PROCESS_MODULE, *arguments]
    # The empty environment keeps the server's secrets out of the child.
    with subprocess.Popen(command, stdout=subprocess.PIPE, env={}) as process:
        for message in map(json.loads, process.stdout or ()):
            if "result" in message:
                return PARSED_FILE_ADAPTER.validate_python(message["result"])
            if "code" in message:
                raise InvalidInputError(message["code"], message["message"])
            report_progress(message["progress"])
    raise InvalidInputError(
        "pdf_too_complex", f"The parser ended without a result: return_code={process.returncode}"
    )
