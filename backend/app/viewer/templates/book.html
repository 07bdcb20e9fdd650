{% extends "base.html" %}

{% macro get_page_url(index) %}{{ share_path }}/pages/{{ index }}?{{ image_query }}{% endmacro %}
{% macro format_page_name(index) %}{{ "Page %d" % index if index else "Cover" }}{% endmacro %}

{% block title %}{{ manifest.title }}{% endblock %}

{% block head %}
  <link rel="preload" as="image" fetchpriority="high" href="{{ get_page_url(page_index) }}">
  <meta property="og:description" content="A flip book made with Snipfold">
  <meta property="og:url" content="{{ web_link }}">
  <meta property="og:image" content="{{ cover_url }}">
  <meta property="og:image:width" content="{{ manifest.width }}">
  <meta property="og:image:height" content="{{ manifest.height }}">
  <meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block styles %}
  {% include "styles/book.css" %}
  {% include "styles/page.css" %}
  {% include "styles/controls.css" %}
  {% include "styles/dialogs.css" %}
  body { --page-ratio: {{ manifest.width / manifest.height }}; }
{% endblock %}

{% block scripts %}
  {% for module_name in module_names %}
  <link rel="modulepreload" href="{{ assets_path }}/{{ module_name }}">
  {% endfor %}
  <script type="module" src="{{ assets_path }}/main.js"></script>
  <noscript><style nonce="{{ nonce }}">{% include "styles/page_list.css" %}</style></noscript>
{% endblock %}

{% block body %}
<body class="viewer{{ ' is-embedded' if is_embedded }}" data-share-path="{{ share_path }}" data-access-key="{{ access_key }}" data-page-index="{{ page_index }}" data-direction="{{ manifest.readingDirection }}">
  <header class="top-bar">
    <img class="mark" src="{{ assets_path }}/favicon.svg" alt="Snipfold">
    <h1 id="title" dir="auto">{{ manifest.title }}</h1>
    <a class="pill" href="{{ app_link }}">Open in Snipfold</a>
  </header>

  <main>
    <div id="live-banner" class="live-banner" hidden>
      <strong>Live</strong>
      <span id="live-status" role="status"></span>
      <button id="live-toggle" type="button"></button>
    </div>

    <div id="stage" class="stage" role="group" aria-label="Book" tabindex="-1">
      {# The first page is visible before any script has loaded. #}
      <div id="book" class="book">
        <img class="page-content" src="{{ get_page_url(page_index) }}" alt="{{ format_page_name(page_index) }}">
      </div>
    </div>
    <canvas id="curl" class="curl" aria-hidden="true" hidden></canvas>
    <p id="toast" class="toast" role="status"></p>

    {% include "toolbar.html" %}
    {% include "dialogs.html" %}
    <noscript>{% include "page_list.html" %}</noscript>
  </main>

  <template id="page-template">
    <section class="page" hidden>
      <div class="sheet">
        <div class="page-content">
          <div class="page-text visually-hidden"><p dir="auto"></p></div>
          <div class="areas"></div>
          <div class="page-error" role="alert">
            <p>This page didn’t load.</p>
            <button type="button" class="pill retry">Try again</button>
          </div>
        </div>
      </div>
    </section>
  </template>
  <script id="manifest" type="application/json">{{ manifest | tojson }}</script>
</body>
{% endblock %}
