{% extends "base.html" %}
{% from "components.html" import banner, csrf_field, empty_state %}
{% set section_path = "/media" %}

{% block title %}Pictures and videos{% endblock %}
{% block scripts %}<script type="module" src="/static/media.js"></script>{% endblock %}

{% block content %}
<div>
  <h1>Pictures and videos</h1>
  <p class="secondary">Upload a file, then give its name to the person who edits the guides. Anyone with the name can view it.</p>
</div>

{% if error %}{{ banner(error, "warning", "warning", "alert") }}{% endif %}

<form class="card accent-strip field" method="post" action="/media" enctype="multipart/form-data">
  {{ csrf_field(request) }}
  <label for="file">Picture or video</label>
  <p class="caption" id="file-description">
    PNG, JPEG or WebP pictures up to {{ max_image_bytes | filesizeformat }}, and MP4 videos up to {{ max_video_bytes | filesizeformat }}.
  </p>
  <div class="row">
    <input id="file" name="file" type="file" required aria-describedby="file-description"
      accept="image/png,image/jpeg,image/webp,video/mp4"
      data-max-image-bytes="{{ max_image_bytes }}" data-max-video-bytes="{{ max_video_bytes }}">
    <button class="button primary">Upload</button>
  </div>
</form>

{% if paths %}
<div class="gallery">
  {% for path in paths %}
  <article class="card stack compact">
    {% if path.suffix == ".mp4" %}
    <video src="/assets/{{ path.name }}" controls preload="metadata" aria-labelledby="name-{{ loop.index }}"></video>
    {% else %}
    <img src="/assets/{{ path.name }}" alt="" loading="lazy">
    {% endif %}
    <h2 class="card-title" id="name-{{ loop.index }}">{{ path.name }}</h2>
    <form class="row spread" method="post" action="/media/{{ path.name }}/delete" data-confirmation="Delete {{ path.name }}? This cannot be undone.">
      {{ csrf_field(request) }}
      <span class="caption">{{ path.stat().st_size | filesizeformat }}</span>
      {% if path.name in guide_titles %}
      <span class="chip tone-success">Used in {{ guide_titles[path.name] }}</span>
      {% else %}
      <button class="pill destructive" aria-describedby="name-{{ loop.index }}">Delete</button>
      {% endif %}
    </form>
  </article>
  {% endfor %}
</div>
{% else %}
{{ empty_state("image", "accent", "Nothing uploaded yet", "Choose a file above. Small pictures are best, because every phone downloads them.") }}
{% endif %}
{% endblock %}
