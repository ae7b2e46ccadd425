{% extends "base.html" %}
{% from "components.html" import banner %}

{% block title %}Sign in{% endblock %}
{% block header %}{% endblock %}

{% block content %}
<div class="card accent-strip stack sign-in">
  <img src="/static/logo.svg" alt="" width="160" height="160">
  <h1>Porchlight console</h1>
  <p class="secondary">Review, write and publish the scam alerts that people see in the app.</p>
  {% if error %}{{ banner(error, "warning", "warning", "alert") }}{% endif %}
  <a class="button primary" href="/sign-in/start">Sign in</a>
  <p class="caption">For editors only. The app itself needs no account.</p>
</div>
{% endblock %}
