from blinker import Signal

# Sent with the Attempt and the keywords `actor` and `selfie_url`, before the start is committed.
attempt_started = Signal()
