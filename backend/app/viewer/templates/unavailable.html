{% extends "notice.html" %}
{% set is_missing = error_code == "share_not_found" %}
{% set icon_name = "unlink" if is_missing else "time" %}

{% block title %}{{ "This book is no longer shared" if is_missing else "This book can’t be opened right now" }}{% endblock %}

{% block content %}
  {% if is_missing %}
    <p>Its creator stopped sharing it or reset the link. Check that you have the whole link, or ask them for a new one.</p>
  {% else %}
    <p>The server is busy. Your link still works, so try again in a moment.</p>
    <a class="pill" href="">Try again</a>
  {% endif %}
{% endblock %}
