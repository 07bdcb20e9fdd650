<ol class="page-list">
  {% for page in manifest.pages %}
  <li id="page-{{ loop.index0 }}"{% if loop.index0 and loop.index0 == page_index %} tabindex="-1" autofocus{% endif %}>
    <h2>{{ format_page_name(loop.index0) }}</h2>
    <img src="{{ get_page_url(loop.index0) }}" width="{{ manifest.width }}" height="{{ manifest.height }}" loading="lazy" alt="{{ page.descriptions | join(' ') or format_page_name(loop.index0) }}">
    {% if page.text %}
    <p dir="auto">{{ page.text }}</p>
    {% endif %}
    {% for area in page.areas | sort(attribute="x", reverse=manifest.readingDirection == "rtl") | sort(attribute="y") %}
      {% if area.url %}
    <a href="{{ area.url }}" target="_blank" rel="noopener noreferrer">{{ area.label or area.url }}</a>
      {% elif area.pageIndex is not none %}
    <a href="#page-{{ area.pageIndex }}">{{ area.label or format_page_name(area.pageIndex) }}</a>
      {% endif %}
      {% if area.note %}
    <details><summary>{{ area.label or "Show note" }}</summary><p dir="auto">{{ area.note }}</p></details>
      {% endif %}
    {% endfor %}
  </li>
  {% endfor %}
</ol>
