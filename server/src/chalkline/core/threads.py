from collections.abc import Callable
from typing import TypeVar, TypeVarTuple, cast

import gevent
from gevent.util import wrap_errors

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
    """Run blocking work that releases the GIL, without stalling the worker's other connections."""
    # gevent would print the traceback of an exception raised inside its thread pool.
    result = gevent.get_hub().threadpool.apply(wrap_errors(Exception, function), arguments)
    if isinstance(result, Exception):
        raise result
    return cast(ResultT, result)
