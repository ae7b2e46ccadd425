{% extends "base.html" %}
{% from "components.html" import banner, empty_state, icon %}
{% set section_path = "/sources" %}

{% macro source_heading(source, tone, icon_name, label) %}
<div class="source-heading">
  <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <div>
    <h2 class="card-title">{{ source.credit }}</h2>
    <p class="caption">{{ REGION_NAMES[source.region] }} · {{ source.url.host }}</p>
  </div>
  <span class="chip tone-{{ tone }}">{{ label }}</span>
</div>
{% endmacro %}

{% block title %}Sources{% endblock %}

{% block content %}
<div>
  <h1>Sources</h1>
  <p class="secondary">These official feeds are checked every hour. Clear scam warnings are published, and the rest become drafts.</p>
</div>

{% if uncovered_regions %}
{{ banner("These regions have no feed, so they rely on alerts that you write: " ~ uncovered_regions | join(", ") ~ ".", "info", "bell") }}
{% endif %}

<div class="columns wide">
  {% for source in sources if source.enabled %}
  {% set state = states.get(source.id) %}
  <article class="card stack">
    {% if not state %}
      {{ source_heading(source, "info", "clock", "Not checked yet") }}
      <p class="secondary">If this stays for over an hour, tell the person who runs Porchlight.</p>
    {% else %}
      {% if state.failing_since %}
        {{ source_heading(source, "warning", "warning", "Failing") }}
        <p>Failing since {{ state.failing_since | format_date_time }}. Its earlier alerts are still in the app.</p>
      {% elif state.last_success_at < overdue_before %}
        {{ source_heading(source, "warning", "clock", "Overdue") }}
        <p>The hourly check has stopped. Tell the person who runs Porchlight.</p>
      {% else %}
        {{ source_heading(source, "success", "check", "Working") }}
      {% endif %}
      <dl>
        <dt>Last success</dt>
        <dd>{{ state.last_success_at | format_date_time if state.last_success_at else "Never" }}</dd>
        <dt>Last error</dt>
        <dd>{% if state.last_error %}{{ state.last_error_at | format_date_time }}<br>{{ state.last_error }}{% else %}None{% endif %}</dd>
      </dl>
    {% endif %}
  </article>
  {% else %}
  {{ empty_state("feed", "info", "No feed is switched on", "You can still write alerts. The person who runs Porchlight can add feeds.") }}
  {% endfor %}
</div>

{% set disabled_sources = sources | rejectattr("enabled") | list %}
{% if disabled_sources %}
<section class="card stack">
  <div>
    <h2>Switched off</h2>
    <p class="secondary">Porchlight does not copy from these. You can read them and write an alert in your own words.</p>
  </div>
  <dl>
    {% for source in disabled_sources %}
    <dt>{{ REGION_NAMES[source.region] }}</dt>
    <dd>{{ source.credit }}{% if source.terms %} <span class="caption">· Terms: {{ source.terms }}</span>{% endif %}</dd>
    {% endfor %}
  </dl>
</section>
{% endif %}
{% endblock %}
