"""Lets later features react to an exam without this package importing them.

Each signal is sent with the Exam, inside the transaction that holds its row lock.
"""

from blinker import Signal

# The exam was published, withdrawn, or edited while published.
exam_changed = Signal()
exam_released = Signal()
