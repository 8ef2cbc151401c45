{% extends "layout.html" %}
{% set section = 'orders' %}

{% block heading %}{{ order.type_name }}{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card stack">
      <div class="row spread"><h2>{{ t('orders.number', number=order.number) }}</h2>{{ parts.order_badge(order.status) }}</div>
      <dl>
        <dt>{{ t('common.address') }}</dt>
        <dd>{{ parts.address_line(order.address) }}<small>{{ t('common.contract_no', number=order.contract_no) }}</small></dd>
        <dt>{{ t('orders.contact') }}</dt>
        <dd>{{ order.contact_name }} <a href="tel:{{ order.contact_phone }}">{{ order.contact_phone }}</a></dd>
        <dt>{{ t('orders.preferred_date') }}</dt>
        <dd>{{ format_date(order.preferred_date) }}</dd>
        {% if order.scheduled_date %}
          <dt>{{ t('orders.visit_date') }}</dt>
          <dd>{{ format_date(order.scheduled_date) }}</dd>
        {% endif %}
        <dt>{{ t('orders.created') }}</dt>
        <dd>{{ parts.local_time(order.created_at) }}</dd>
      </dl>
      {% if order.comment %}<p class="banner tone-neutral user-text">{{ order.comment }}</p>{% endif %}
      {% if order.photo_urls %}
        <div class="photos">
          {% for url in order.photo_urls %}<a href="{{ url }}"><img src="{{ url }}" alt="{{ t('orders.photo', number=loop.index) }}"></a>{% endfor %}
        </div>
      {% endif %}
    </section>
    <aside class="card stack">
      <h2>{{ t('orders.next_step') }}</h2>
      {% for status in order.next_statuses %}
        <form method="post" action="/staff/orders/{{ order.id }}/status/{{ status }}" class="stack">
          {{ parts.csrf_field() }}
          {% if status == 'cancelled' %}
            <details>
              <summary>{{ t('orders.cancel') }}</summary>
              <div class="stack">
                <p class="secondary">{{ t('orders.cancel_consequence') }}</p>
                <button class="tone-error">{{ t('order_action.cancelled') }}</button>
              </div>
            </details>
          {% elif status == 'scheduled' %}
            <label>{{ t('orders.visit_date') }}
              <input type="date" name="scheduledDate" value="{{ submitted.get('scheduledDate') or order.scheduled_date or order.preferred_date }}" required>
            </label>
            {% if order.status == 'scheduled' %}
              <button class="tone-primary">{{ t('orders.reschedule') }}</button>
            {% else %}
              <button>{{ t('order_action.scheduled') }}</button>
            {% endif %}
          {% else %}
            <button>{{ t('order_action.' ~ status) }}</button>
          {% endif %}
        </form>
      {% else %}
        <p class="secondary">{{ t('orders.final') }}</p>
      {% endfor %}
    </aside>
  </div>
{% endblock %}
