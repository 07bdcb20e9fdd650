{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block styles %}
  {% include "styles/notice.css" %}
{% endblock %}

{% block body %}
<body class="notice has-brand-font">
  <main>
    <div class="illustration">{{ render_icon(icon_name) }}</div>
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
  <footer><img class="mark" src="{{ assets_path }}/favicon.svg" alt=""> Snipfold</footer>
</body>
{% endblock %}
