{% extends "base.html" %}
{% from "components.html" import banner, csrf_field, icon, review_reason_chip %}
{% import "fields.html" as fields with context %}
{% set section_path = "/" %}
{% set status = record.status if record else "draft" %}
{% set status_notes = {
  "draft": "Only editors can see this until you publish it.",
  "published": "This alert is in the app. Changes reach phones when you save.",
  "withdrawn": "This alert was withdrawn. Publishing puts it in the app with today's date.",
  "expired": "This alert has expired. Publishing puts it in the app with today's date.",
} %}

{% block title %}{{ "Edit alert" if record else "Write an alert" }}{% endblock %}
{% block scripts %}<script type="module" src="/static/alert-editor.js"></script>{% endblock %}

{% block content %}
<div>
  <a class="back-link" href="/?status={{ status }}">{{ icon("back") }}{{ STATUS_LABELS[status] }}</a>
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ status_notes[status] }}</p>
</div>

{% if error %}{{ banner(error, "warning", "warning", "alert") }}{% endif %}

{% if record and record.review_reason %}
<div class="card row spread">
  <div class="row">
    {{ review_reason_chip(record.review_reason) }}
    <span class="secondary">From {{ record.source_name }}, {{ record.published_at | format_date }}</span>
  </div>
  {% if record.source_url %}
  <a class="pill highlighted" href="{{ record.source_url }}" target="_blank" rel="noopener">Read the original</a>
  {% endif %}
</div>
{% endif %}

<div class="editor">
  <form id="alert-form" class="card stack spacious" method="post" action="/alerts/{{ alert_id }}/edit"{% if error %} data-unsaved{% endif %}>
    {{ csrf_field(request) }}
    {{ fields.text_field("title", "Title", "Name the scam in a few plain words.") }}
    {{ fields.text_area("body", "Alert text", "Say what happens, then what to do. Web addresses never become links.") }}
    <div class="columns">
      {{ fields.select_field("scam_type", "Type of scam", "If none fits, choose Scam warning.", SCAM_TYPE_LABELS, "Choose a type") }}
      {{ fields.select_field("guide_id", "Related guide", "Optional. Opens from the alert.", guide_titles, "No guide") }}
    </div>
    {{ fields.checkbox_group("region_codes", "Regions", "Where should people see it?", REGION_NAMES) }}
    <div class="columns">
      {{ fields.text_field("source_name", "Source name", "Optional. Who gave the warning?") }}
      {{ fields.text_field("source_url", "Source link", "Optional. Never the scam's own site.", "url") }}
    </div>
    {# The Enter key submits the first button, so that one never publishes a draft. #}
    <div class="row">
      {% if status == "published" %}
      <button class="button primary" name="action" value="save">Save changes</button>
      <button class="button" form="withdraw-form">Withdraw</button>
      {% else %}
      <button class="button" name="action" value="save">{{ "Save draft" if status == "draft" else "Save changes" }}</button>
      <button class="button primary" name="action" value="publish">Publish</button>
      {% endif %}
    </div>
  </form>

  <section class="preview stack compact" aria-labelledby="preview-heading">
    <h2 class="card-title" id="preview-heading">Preview</h2>
    <p class="caption">How it reads on a phone. It updates as you type.</p>
    <div id="alert-preview" class="phone stack">{% include "alert_preview.html" %}</div>
  </section>
</div>

{% if status == "published" %}
<form id="withdraw-form" method="post" action="/alerts/{{ alert_id }}/withdraw">{{ csrf_field(request) }}</form>
{% endif %}
{% endblock %}
