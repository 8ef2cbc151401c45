{% extends "layout.html" %}
{% set section = 'outages' %}

{% block heading %}{{ t('outages.title') }}{% endblock %}

{% macro notice_fields(values) %}
  <label>{{ t('outages.text') }}
    <textarea name="text" rows="2" maxlength="{{ max_text_length }}" required>{{ values.get('text', '') }}</textarea>
  </label>
  <label>{{ t('outages.eta') }}
    <input type="datetime-local" name="eta" value="{{ values.get('eta', '') }}" max="2999-12-31T23:59">
  </label>
{% endmacro %}

{% block content %}
  <div class="columns">
    <div class="stack">
      {% for outage in outages %}
        <form method="post" action="/staff/outages/{{ outage.id }}" class="card stack">
          {{ parts.csrf_field() }}
          <div class="row spread">
            <h2>{{ t('common.building' if outage.street else 'outages.whole_city', city=outage.city.name, street=outage.street, building=outage.building) }}</h2>
            <span class="badge tone-warning">{{ t('outages.since') }} {{ parts.local_time(outage.started_at) }}</span>
          </div>
          {{ notice_fields(submitted if outage.id == edited_outage_id else {'text': outage.text, 'eta': format_eta_field(outage)}) }}
          <div class="row">
            <button class="tone-primary">{{ t('outages.save') }}</button>
            <button class="tone-success" formaction="/staff/outages/{{ outage.id }}/resolve" formnovalidate>{{ t('outages.resolve') }}</button>
          </div>
        </form>
      {% else %}
        {{ parts.empty_state(t('outages.empty_title'), t('outages.empty_message')) }}
      {% endfor %}
    </div>
    {% set draft = {} if edited_outage_id else submitted %}
    <form method="post" action="/staff/outages" class="card stack" aria-label="{{ t('outages.new') }}">
      {{ parts.csrf_field() }}
      <h2>{{ t('outages.new') }}</h2>
      <label>{{ t('outages.city') }}
        <select name="city" required>
          {% for name in city_names %}<option {% if name == draft.get('city') %}selected{% endif %}>{{ name }}</option>{% endfor %}
        </select>
      </label>
      <div class="street-fields">
        <label>{{ t('outages.street') }}<input name="street" value="{{ draft.get('street', '') }}"></label>
        <label>{{ t('outages.building') }}<input name="building" value="{{ draft.get('building', '') }}"></label>
      </div>
      <small>{{ t('outages.address_hint') }}</small>
      {{ notice_fields(draft) }}
      <button>{{ t('outages.post') }}</button>
    </form>
  </div>
{% endblock %}
