{#- Mail clients ignore style sheets and web fonts, hence the tables and inline styles. -#}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:16px;background:#f1f3ee;color:#101613;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;table-layout:fixed">
    <tr>
      <td style="padding:20px 24px;border-radius:18px 18px 0 0;background:#0b0f0d;color:#d2f53c;font:800 26px/28px 'Barlow Condensed','Arial Narrow',Arial,sans-serif;letter-spacing:2px">EIGHTY</td>
    </tr>
    <tr>
      <td style="padding:24px 24px 8px;border:solid #d3dacf;border-width:0 2px 6px;border-radius:0 0 18px 18px;background:#ffffff;overflow-wrap:anywhere">
        <h1 style="margin:0 0 16px;font-size:24px;line-height:30px">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#525f58;font-size:13px;line-height:20px">
        {% block footer %}{% endblock %}
        Eighty plans gym work around a rugby player’s club week. It gives training guidance, not medical advice.
      </td>
    </tr>
  </table>
</body>
</html>
