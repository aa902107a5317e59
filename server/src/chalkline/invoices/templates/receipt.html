<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Receipt {{ payment.receipt_number }} · {{ institute.name }}</title>
    <style>
      body { max-width: 520px; margin: 0 auto; padding: 16px; font: 15px/1.5 system-ui, sans-serif; color: #0d112b; overflow-wrap: anywhere; }
      header { padding-bottom: 16px; border-bottom: 4px solid #94c23c; }
      h1, h2, p { margin: 0; }
      h2 { margin-top: 24px; font-size: 15px; }
      header p, th, footer { color: #5f6580; font-weight: normal; white-space: pre-line; }
      .amount { font-size: 34px; font-weight: 800; }
      table { width: 100%; margin: 16px 0; border-collapse: collapse; }
      th, td { padding: 10px 0; border-bottom: 1px solid #e5e7ef; text-align: left; }
      td { font-weight: 600; text-align: right; }
    </style>
  </head>
  <body>
    <header>
      <h1>{{ institute.name }}</h1>
      <p>{{ [institute.address, institute.contact_phone, institute.contact_email] | select | join("\n") }}</p>
    </header>
    <h2>Receipt no. {{ payment.receipt_number }}</h2>
    <p class="amount">{{ amount }}</p>
    <table>
      <tr><th>Received from</th><td>{{ student.name }}</td></tr>
      <tr><th>For</th><td>{{ invoice.title }}</td></tr>
      <tr><th>Date</th><td>{{ date }}</td></tr>
      <tr><th>Paid by</th><td>{{ method }}</td></tr>
      {% if payment.reference %}<tr><th>Reference</th><td>{{ payment.reference }}</td></tr>{% endif %}
    </table>
    <footer>Issued with Chalkline.</footer>
  </body>
</html>
