{% extends "base.html" %}

{% macro field(name, label, placeholder, autocomplete, type="text") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" inputmode="numeric" autocomplete="{{ autocomplete }}"
    placeholder="{{ placeholder }}" aria-describedby="{{ name }}-error">
  {% if name == "number" %}<span id="brand" class="tone-success"></span>{% endif %}
  <p id="{{ name }}-error" class="error" role="alert" hidden>{{ texts[name ~ "_error"] }}</p>
</div>
{% endmacro %}

{% block head %}
<link rel="stylesheet" href="../static/card.css">
<script src="../static/card.js" defer></script>
{% endblock %}

{% block body %}
{% if not order.is_awaiting_payer %}
<a id="return-link" href="{{ order.return_url }}?orderId={{ order.id }}" hidden></a>
{% elif is_awaiting_code %}
<form method="post">
  <div>
    <h2>{{ texts.code_title }}</h2>
    <p class="secondary">{{ texts.code_note }} ••••&nbsp;{{ order.card.masked_pan[-4:] }}</p>
  </div>
  {{ field("code", texts.code, "", "one-time-code") }}
  <button>{{ texts.confirm }}</button>
</form>
{% else %}
<form method="post">
  {% if order.card %}
  <div class="row">
    <div class="field">
      <label for="saved-number">{{ texts.number }}</label>
      <input id="saved-number" value="•••• {{ order.card.masked_pan[-4:] }}" disabled>
    </div>
    {{ field("cvc", "CVC", "", "cc-csc", "password") }}
  </div>
  {% else %}
  {{ field("number", texts.number, "0000 0000 0000 0000", "cc-number") }}
  <div class="row">
    {{ field("expiry", texts.expiry, texts.expiry_placeholder, "cc-exp") }}
    {{ field("cvc", "CVC", "", "cc-csc", "password") }}
  </div>
  <label class="switch-row">
    <span><b>{{ texts.save }}</b><small class="secondary">{{ texts.save_note }}</small></span>
    <input name="save" type="checkbox" role="switch">
  </label>
  {% endif %}
  <button>
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <rect x="5" y="10" width="14" height="11" rx="2"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/>
    </svg>
    {{ texts.pay }} {{ amount }}
  </button>
  <small class="secondary centered">{{ texts.brands }}</small>
</form>
{% endif %}
{% endblock %}
