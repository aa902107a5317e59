<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f8f9fc; font-family: Helvetica, Arial, sans-serif; color: #0d112b">
    <div style="max-width: 520px; margin: 0 auto; background: #ffffff; border: 1px solid #e5e7ef; border-radius: 16px; overflow: hidden">
      <div style="padding: 18px 24px; background: #1a2151; border-bottom: 4px solid #94c23c; color: #ffffff; font-size: 17px; font-weight: bold">{{ sender_name }}</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 16px; font-size: 22px">{{ subject }}</h1>
        {% for paragraph in paragraphs %}
        <p style="margin: 0 0 12px; font-size: 15px; line-height: 22px; white-space: pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if details %}
        <table style="width: 100%; margin-top: 16px; padding: 8px 16px; background: #f0f2f8; border-radius: 12px; font-size: 15px; line-height: 22px">
          {% for label, value in details %}
          <tr>
            <th scope="row" style="padding: 6px 16px 6px 0; color: #5f6580; font-weight: normal; text-align: left; vertical-align: top">{{ label }}</th>
            <td style="padding: 6px 0; font-weight: bold">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
      </div>
    </div>
  </body>
</html>
