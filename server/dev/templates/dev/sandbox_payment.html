<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sandbox payment</title>
  <style>
    body { margin: 0; padding: 48px 18px; background: #fcfaf6; color: #141b2d; font: 16px/1.5 system-ui, sans-serif; }
    form { display: grid; gap: 12px; max-width: 360px; margin: auto; padding: 28px 22px; border: 1px solid #e8e2d8; border-radius: 22px; background: #fff; text-align: center; overflow-wrap: anywhere; }
    h1, p { margin: 0; }
    h1 { font-size: 36px; }
    p { color: #565f70; }
    .badge { justify-self: center; padding: 2px 12px; border-radius: 99px; background: #f7ebcf; color: #77551a; font-size: 13px; font-weight: 700; }
    button { min-height: 52px; border: 1.5px solid #141b2d; border-radius: 99px; background: #141b2d; color: #fff; font: 700 16px system-ui, sans-serif; cursor: pointer; }
    button[value="failed"] { background: none; color: #141b2d; }
  </style>
</head>
<body>
  <form method="post">
    <p class="badge">Sandbox: no money moves</p>
    <h1>{{ amount_text }}</h1>
    <p>{{ payment.gift_title }}, for {{ payment.couple_names }}<br>{{ payment.get_payment_method_display }} · {{ payment.reference }}</p>
    <button name="status" value="paid">Pay</button>
    <button name="status" value="failed">Fail</button>
  </form>
</body>
</html>
