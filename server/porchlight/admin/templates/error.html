{% extends "base.html" %}
{% from "components.html" import empty_state %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{% call empty_state("warning", "warning", title, advice, heading_tag="h1") %}
<a class="button" href="/">Go to alerts</a>
{% endcall %}
{% endblock %}
