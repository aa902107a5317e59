from blinker import Signal

# Sent with the Institute before its currency changes. A receiver raises to refuse the change.
currency_changing = Signal()
