{% from "components.html" import icon, scam_type_chip %}

{% macro link_row(icon_name, text) %}
<p class="card preview-link"><span class="icon-tile tone-primary">{{ icon(icon_name) }}</span>{{ text }}</p>
{% endmacro %}

<div class="card accent-strip stack compact">
  <div class="row">{{ scam_type_chip(form.scam_type) }}</div>
  <h3>{{ form.title.strip() or "Your title" }}</h3>
  <p class="preview-body">{{ form.body.strip() or "The alert's text will appear here." }}</p>
</div>
{% if form.guide_id %}{{ link_row("search", "Learn to spot this scam") }}{% endif %}
{% if form.source_name.strip() %}
{{ link_row("feed", "Source: " ~ form.source_name) }}
{% elif form.source_url.strip() %}
{{ link_row("feed", "Read the original warning") }}
{% endif %}
