{% set ICON_PATHS = {
  "back": "M15 5l-7 7 7 7",
  "forward": "M9 5l7 7-7 7",
  "grid": "M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z",
  "search": "M4 10.5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0M15.3 15.3L20 20",
  "add": "M12 5v14M5 12h14",
  "remove": "M5 12h14",
  "expand": "M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5",
  "close": "M6 6l12 12M18 6L6 18",
  "open": "M14 4h6v6M20 4l-9 9M18 14v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4",
  "lock": "M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2",
  "unlink": "M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M13.5 4l-3 16",
  "time": "M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M12 7v5l3 2",
} %}

{% macro render_icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{%- endmacro %}

{% macro render_icon_button(icon_name, label, attributes) -%}
<button type="button" class="icon-button" aria-label="{{ label }}" title="{{ label }}"{{ attributes | xmlattr }}>{{ render_icon(icon_name) }}</button>
{%- endmacro %}
