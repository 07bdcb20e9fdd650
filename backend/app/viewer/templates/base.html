<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#0F1418">
  <title>{% block title %}{% endblock %}</title>
  {% block head %}{% endblock %}
  {# Inline styles save a round trip before the first paint. #}
  <style nonce="{{ nonce }}">
    {% include "styles/base.css" %}
    {% block styles %}{% endblock %}
  </style>
  {% block scripts %}{% endblock %}
  <link rel="icon" type="image/svg+xml" href="{{ assets_path }}/favicon.svg">
  <meta property="og:site_name" content="Snipfold">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
</head>
{% block body %}{% endblock %}
</html>
