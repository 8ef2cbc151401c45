{% extends "layout.html" %}
{% set section = 'orders' %}
{% set list_url = '/staff/orders?status=' ~ selected_status %}
{% set live_url = none if cursor else list_url %}

{% block heading %}{{ t('orders.title') }}{% endblock %}

{% block content %}
  <nav class="filters">
    {% for status in statuses %}
      <a class="chip" href="/staff/orders?status={{ status }}" {% if status == selected_status %}aria-current="true"{% endif %}>{{ t('order_status.' ~ status) }}</a>
    {% endfor %}
  </nav>
  <div id="orders" class="stack" data-live>
    {% if orders.items %}
      <div class="card list">
        {% for order in orders.items %}
          <a class="list-row" href="/staff/orders/{{ order.id }}">
            <span><strong>{{ order.type_name }}</strong><small>{{ t('orders.number', number=order.number) }}</small></span>
            <span>{{ parts.address_line(order.address) }}<small>{{ order.contact_name or order.contact_phone }} · {{ t('common.contract_no', number=order.contract_no) }}</small></span>
            <span class="secondary">{{ format_date(order.scheduled_date or order.preferred_date) }}</span>
            {{ parts.order_badge(order.status) }}
          </a>
        {% endfor %}
      </div>
      {% if orders.next_cursor %}<a class="notice" href="{{ list_url }}&amp;cursor={{ orders.next_cursor | urlencode }}">{{ t('orders.earlier') }}</a>{% endif %}
    {% else %}
      {{ parts.empty_state(t('orders.empty_title'), t('orders.empty_message')) }}
    {% endif %}
  </div>
{% endblock %}
