{% macro draw_posts(is_kick_wide=false) %}
  <svg class="posts" viewBox="0 0 390 310" preserveAspectRatio="xMidYMax meet" aria-hidden="true">
    <path d="M150 14V278M240 14V278M150 188H240M-200 278H590" stroke-width="5"/>
    <path d="M58 281L14 308M332 281L376 308" stroke-width="2" stroke-dasharray="10 8"/>
    <path class="flight" d="{{ 'M24 276Q170 -40 296 112' if is_kick_wide else 'M24 276Q92 20 172 82' }}"
          stroke-width="2.5" stroke-dasharray="2 9" stroke-linecap="round"/>
    <g transform="{{ 'translate(314 136) rotate(54)' if is_kick_wide else 'translate(197 96) rotate(24)' }}">
      <ellipse class="ball" rx="26" ry="16.5" stroke-width="1.5"/>
      <path class="laces" d="M-12 0H12M-6-4.5V4.5M0-4.5V4.5M6-4.5V4.5" stroke-width="2"/>
    </g>
  </svg>
{% endmacro %}
