{% extends "base.html" %}
{% from "components.html" import csrf_field, empty_state, icon, region_list, review_reason_chip, scam_type_chip %}
{% set section_path = "/" %}
{% set empty_states = {
  "draft": ("check", "success", "Nothing to review", "Items from official sources wait here when they need a person to check them. So do your own drafts."),
  "published": ("bell", "primary", "No alerts in the app yet", "Publish a draft, or write an alert about a scam that is going round."),
  "withdrawn": ("archive", "accent", "Nothing has been withdrawn", "Alerts that you withdraw and drafts that you dismiss are kept here."),
  "expired": ("clock", "info", "Nothing has expired", "Old alerts leave the app by themselves. If a scam comes back, you can publish its alert again from here."),
} %}

{% macro page_link(page_number, label) %}
<a class="pill" href="/?{{ {'status': status, 'search': search, 'page': page_number} | urlencode }}">{{ label }}</a>
{% endmacro %}

{% block title %}{{ STATUS_LABELS[status] }}{% endblock %}

{% block content %}
<div class="row spread">
  <div>
    <h1>Alerts</h1>
    <p class="secondary">People see only what is published, and only for their region.</p>
  </div>
  <a class="button primary" href="/alerts/new">{{ icon("plus") }}Write an alert</a>
</div>

<div class="row spread">
  <nav class="row" aria-label="Status">
    {% for value, label in STATUS_LABELS.items() %}
    <a class="pill" href="/?status={{ value }}"{% if value == status %} aria-current="page"{% endif %}>
      {{ label }} <span class="count">{{ "{:,}".format(counts.get(value, 0)) }}</span>
    </a>
    {% endfor %}
  </nav>
  <form class="search" role="search" action="/">
    <input type="hidden" name="status" value="{{ status }}">
    <input type="search" name="search" value="{{ search }}" aria-label="Words to find" placeholder="Words, like parcel">
    <button class="pill">Search</button>
  </form>
</div>

{% for alert in alerts %}
<article class="card alert-row">
  <div class="stack compact">
    <div class="row">
      {% if alert.status == "draft" and alert.review_reason %}
      {{ review_reason_chip(alert.review_reason) }}
      {% else %}
      {{ scam_type_chip(alert.scam_type) }}
      {% endif %}
      <span class="caption">
        {{ alert.published_at | format_date }} · {{ region_list(alert.region_codes) }}
        {% if alert.source_name %}· {{ alert.source_name }}{% endif %}
      </span>
    </div>
    <h2 class="card-title" id="title-{{ loop.index }}">{{ alert.title }}</h2>
    {% if alert.body %}<p class="secondary">{{ alert.body | truncate(200, end="…") }}</p>{% endif %}
  </div>
  <form class="row" method="post" action="/alerts/{{ alert.id }}/withdraw">
    {{ csrf_field(request) }}
    <a class="pill highlighted" href="/alerts/{{ alert.id }}/edit" aria-describedby="title-{{ loop.index }}">
      {{ "Review" if alert.status == "draft" else "Edit" }}
    </a>
    {% if alert.status in ("draft", "published") %}
    <button class="pill" aria-describedby="title-{{ loop.index }}">
      {{ "Dismiss" if alert.status == "draft" else "Withdraw" }}
    </button>
    {% endif %}
  </form>
</article>
{% else %}
  {% if search or page > 1 %}
    {% call empty_state("search", "info", "No alerts found", "Try fewer words, or look under another heading.") %}
    <a class="button" href="/?status={{ status }}">Show all</a>
    {% endcall %}
  {% else %}
    {{ empty_state(*empty_states[status]) }}
  {% endif %}
{% endfor %}

{% if page > 1 or has_next_page %}
<nav class="row centered" aria-label="Pages">
  {% if page > 1 %}{{ page_link(page - 1, "Newer") }}{% endif %}
  <span class="caption">Page {{ page }}</span>
  {% if has_next_page %}{{ page_link(page + 1, "Older") }}{% endif %}
</nav>
{% endif %}
{% endblock %}
