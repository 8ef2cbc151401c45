{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    {% if name == "door" %}
      <path d="M3 21h18M6 21V5a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v16M14.5 12v1"/>
    {% elif name == "check" %}
      <path d="m5 12.5 4.5 4.5L19 7.5"/>
    {% elif name == "clock" %}
      <circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/>
    {% elif name == "alert" %}
      <circle cx="12" cy="12" r="9"/><path d="M12 7.5V13m0 3.4v.1"/>
    {% elif name == "lock" %}
      <rect x="5" y="11" width="14" height="10" rx="2"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/>
    {% elif name == "unlock" %}
      <rect x="3" y="11" width="14" height="10" rx="2"/><path d="M13 11V7a4 4 0 0 1 8 0v1"/>
    {% elif name == "marker" %}
      <path d="M12 21s7-6.5 7-11.5a7 7 0 0 0-14 0c0 5 7 11.5 7 11.5z"/><circle cx="12" cy="9.5" r="2.3"/>
    {% endif %}
  </svg>
{%- endmacro %}
