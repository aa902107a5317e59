"""Each signal is sent with the Invoice, inside the transaction that holds its row lock."""

from blinker import Signal

# Also sent with the keyword `payment`, the new Payment.
payment_confirmed = Signal()
# Also sent with the keyword `intent`, the PaymentIntent that was rejected or declined.
payment_failed = Signal()
