{% extends "base.html" %}
{% import "macros.html" as parts with context %}

{% block title %}{{ self.heading() }} · Kalitka{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/staff/assets/staff.css">
  <script type="module" src="/staff/assets/staff.js"></script>
{% endblock %}

{% block body %}
  <header class="top-bar">
    <a class="brand" href="/staff"><img src="/static/logo.svg" alt="" width="32" height="32">{{ t('common.brand') }}</a>
    {% if member %}
      <nav>
        {% for name in ['chats', 'orders', 'outages'] %}
          <a class="chip" href="/staff/{{ name }}" {% if name == section | default(none) %}aria-current="page"{% endif %}>{{ t(name ~ '.title') }}</a>
        {% endfor %}
      </nav>
      <form method="post" action="/staff/sign-out" class="row">
        {{ parts.csrf_field() }}
        <span class="secondary">{{ member.name }}</span>
        <button class="tone-neutral">{{ t('sign_in.sign_out') }}</button>
      </form>
    {% endif %}
  </header>
  {# staff.js polls `live_url` and copies the contents of each [data-live] element from its response. #}
  <main class="stack" {% if live_url | default(none) %}data-live-url="{{ live_url }}"{% endif %}>
    <p id="stale-banner" role="alert" class="banner tone-warning" hidden>{{ t('common.stale') }}</p>
    {% block page %}
      <h1>{% block heading %}{% endblock %}</h1>
      {{ parts.error_banner() }}
      {% block content %}{% endblock %}
    {% endblock %}
  </main>
{% endblock %}
