import gc

# A sync request allocates about this many containers, nearly all of which reference counting frees.
ALLOCATION_THRESHOLD = 100_000


def configure_garbage_collection() -> None:
    """Excludes the loaded modules from cycle collection and makes it less frequent. Call it after startup."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
