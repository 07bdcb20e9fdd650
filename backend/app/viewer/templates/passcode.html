{% extends "notice.html" %}
{% set icon_name = "lock" %}
{% set error_message = {
  "invalid_passcode": "That passcode isn’t right. Check it and try again.",
  "rate_limited": "Too many tries. Wait 15 minutes, or ask the book’s creator to change the passcode.",
}.get(error_code) %}

{% block title %}This book has a passcode{% endblock %}

{% block content %}
    <p class="hint">Don’t have it? Ask the book’s creator.</p>
    <form method="post">
      <label for="passcode">Passcode</label>
      <input id="passcode" name="passcode" class="text-field" type="text" required autocomplete="off" autocapitalize="none" autocorrect="off" spellcheck="false" enterkeyhint="go"{% if error_message %} autofocus aria-invalid="true" aria-describedby="passcode-error"{% endif %}>
      {% if error_message %}
      <p id="passcode-error" class="field-error" role="alert">{{ error_message }}</p>
      {% endif %}
      <button class="pill">Open book</button>
    </form>
{% endblock %}
