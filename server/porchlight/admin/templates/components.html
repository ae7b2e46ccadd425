{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{% endmacro %}

{% macro csrf_field(request) %}
<input type="hidden" name="csrf_token" value="{{ request.session.csrf_token }}">
{% endmacro %}

{% macro banner(text, tone, icon_name, role="status") %}
<p class="banner tone-{{ tone }}" role="{{ role }}">{{ icon(icon_name) }}<span>{{ text }}</span></p>
{% endmacro %}

{% macro scam_type_chip(scam_type) %}
{% if scam_type in SCAM_TYPE_BADGES %}
{% set label, tone = SCAM_TYPE_BADGES[scam_type] %}
<span class="chip tone-{{ tone }}">{{ label }}</span>
{% endif %}
{% endmacro %}

{# Drafts that are unlikely to be warnings are muted, so that the others stand out. #}
{% macro review_reason_chip(reason) %}
{% set tone = "neutral" if reason in ("news", "technical", "unrelated") else "warning" %}
<span class="chip tone-{{ tone }}">{{ REVIEW_REASON_LABELS[reason] }}</span>
{% endmacro %}

{% macro region_list(region_codes) %}
{% for code, name in REGION_NAMES.items() if code in region_codes %}{{ name }}{{ "" if loop.last else ", " }}{% endfor %}
{% endmacro %}

{% macro empty_state(icon_name, tone, title, text, heading_tag="h2") %}
<div class="card empty-state">
  <span class="icon-tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <{{ heading_tag }}>{{ title }}</{{ heading_tag }}>
  <p class="secondary">{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}
