{# Import "with context": these macros read `form` and `field_errors`. #}
{% from "components.html" import icon %}

{% macro description(name, hint) %}
<div id="{{ name }}-description">
  <p class="caption">{{ hint }}</p>
  {% if name in field_errors %}
  <p class="field-error">{{ icon("warning") }}{{ field_errors[name] }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro attributes(name) %}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-description" aria-invalid="{{ (name in field_errors) | lower }}"
{%- endmacro %}

{% macro field(name, label, hint) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ description(name, hint) }}
  {{ caller() }}
</div>
{% endmacro %}

{% macro text_field(name, label, hint, input_mode="text") %}
{% call field(name, label, hint) %}
<input type="text" inputmode="{{ input_mode }}" {{ attributes(name) }} value="{{ form[name] }}">
{% endcall %}
{% endmacro %}

{% macro text_area(name, label, hint) %}
{% call field(name, label, hint) %}
<textarea rows="7" {{ attributes(name) }}>{{ form[name] }}</textarea>
{% endcall %}
{% endmacro %}

{% macro select_field(name, label, hint, options, empty_label) %}
{% call field(name, label, hint) %}
<select {{ attributes(name) }}>
  <option value="">{{ empty_label }}</option>
  {% for value, option_label in options.items() %}
  <option value="{{ value }}"{% if value == form[name] %} selected{% endif %}>{{ option_label }}</option>
  {% endfor %}
  {# A stored value that is not among the options must survive a save. #}
  {% if form[name] and form[name] not in options %}
  <option selected>{{ form[name] }}</option>
  {% endif %}
</select>
{% endcall %}
{% endmacro %}

{% macro checkbox_group(name, label, hint, options) %}
<fieldset class="field" aria-describedby="{{ name }}-description">
  <legend>{{ label }}</legend>
  {{ description(name, hint) }}
  <div class="row">
    {% for value, option_label in options.items() %}
    <label class="pill">
      <input type="checkbox" name="{{ name }}" value="{{ value }}"{% if value in form[name] %} checked{% endif %}>
      {{ option_label }}
    </label>
    {% endfor %}
  </div>
</fieldset>
{% endmacro %}
