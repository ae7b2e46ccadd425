{% from "components.html" import banner, csrf_field, icon %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Porchlight console</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/components.css">
  <link rel="stylesheet" href="/static/forms.css">
  <link rel="stylesheet" href="/static/pages.css">
  {% block scripts %}{% endblock %}
</head>
<body>
  {% block header %}
  <header class="site-header">
    <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="48" height="48">Porchlight</a>
    {% if "email" in request.session %}
    <nav aria-label="Sections">
      {% for path, icon_name, label in [
        ("/", "bell", "Alerts"),
        ("/sources", "feed", "Sources"),
        ("/media", "image", "Pictures and videos"),
      ] %}
      <a href="{{ path }}"{% if path == section_path | default("") %} aria-current="page"{% endif %}>{{ icon(icon_name) }}{{ label }}</a>
      {% endfor %}
    </nav>
    <form class="row" method="post" action="/sign-out">
      {{ csrf_field(request) }}
      <span class="caption">{{ request.session.email }}</span>
      <button class="pill">Sign out</button>
    </form>
    {% endif %}
  </header>
  {% endblock %}
  <main class="stack">
    {% if flash_message %}{{ banner(flash_message, "success", "check") }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
