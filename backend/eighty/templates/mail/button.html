{% macro draw_button(label, url) %}
  <p><a href="{{ url }}" style="display:block;padding:14px 16px;border-bottom:5px solid #839c1c;border-radius:18px;background:#d2f53c;color:#0b0f0d;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a></p>
  <p style="color:#525f58;font-size:13px;line-height:20px">If the button doesn’t work, copy this link into your browser: {{ url }}</p>
{% endmacro %}
