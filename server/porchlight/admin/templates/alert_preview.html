{% from "components.html" import scam_type_chip %}
<div class="row">{{ scam_type_chip(form.scam_type) }}</div>
<h3>{{ form.title.strip() or "Your title" }}</h3>
<p class="preview-body">{{ form.body.strip() or "The alert's text will appear here." }}</p>
{% if form.source_name.strip() %}<p class="caption">Source: {{ form.source_name }}</p>{% endif %}
{% if form.guide_id %}<span class="button primary">Read the guide</span>{% endif %}
