from blinker import Signal

# Sent with the Question inside the transaction that deletes it.
question_deleted = Signal()
