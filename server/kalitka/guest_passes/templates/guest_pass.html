{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block title %}{{ texts[state ~ "_title"] }} · {{ texts.brand }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/static/guest-pass.css">
  <script src="/static/guest-pass.js" defer></script>
{% endblock %}

{% block body %}
  <header><img src="/static/logo.svg" alt="" width="32" height="32">{{ texts.brand }}</header>
  <main>
    <section class="summary">
      <div class="illustration tone-{{ appearance.tone }}">{{ render_icon(appearance.icon) }}</div>
      <h1>{{ texts[state ~ "_title"] }}</h1>
      <p class="secondary">{{ texts[state ~ "_message"] }}</p>
    </section>
    {% if details %}
      <section class="card details">
        <div class="disc tone-primary">{{ render_icon("marker") }}</div>
        <div>
          <h2>{{ details.panel_name }}</h2>
          <p class="secondary">{{ details.building }}</p>
        </div>
      </section>
    {% endif %}
    {% if details and details.can_open %}
      <form method="post">
        <button data-pending-label="{{ texts.opening }}">{{ render_icon("unlock") }}<span>{{ texts.open }}</span></button>
        <p class="secondary">{{ details.validity }}</p>
      </form>
    {% elif state == "rate_limited" %}
      <a class="tone-primary" href="">{{ texts.back_to_pass }}</a>
    {% endif %}
  </main>
{% endblock %}
