from django.dispatch import Signal

# For the apps above this one that store amounts. It is sent with the site locked, in the transaction that changes its
# currency. Arguments: site, previous_currency_code.
currency_changed = Signal()
