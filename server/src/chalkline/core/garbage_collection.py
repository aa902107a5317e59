import gc


def configure_garbage_collector(**_signal_arguments: object) -> None:
    """Call this after the imports, so that collections are rarer and skip the loaded modules."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(20_000, 20, 100)
