{% macro csrf_field() %}<input type="hidden" name="csrfToken" value="{{ csrf_token }}">{% endmacro %}

{% macro error_banner() %}
  {% if error %}<p role="alert" class="banner tone-error">{{ t('errors.' ~ error) }}</p>{% endif %}
{% endmacro %}

{# staff.js rewrites the text in the agent's own time zone. #}
{% macro local_time(instant) %}<time datetime="{{ instant.isoformat() }}">{{ instant.strftime('%d.%m %H:%M %Z') }}</time>{% endmacro %}

{% macro address_line(address) %}{{ t('common.flat' if address.flat else 'common.building', city=address.city, street=address.street, building=address.building, flat=address.flat) }}{% endmacro %}

{% macro order_badge(status) %}
  {% set tones = {'new': 'neutral', 'scheduled': 'primary', 'in_progress': 'warning', 'done': 'success', 'cancelled': 'neutral'} %}
  <span class="badge tone-{{ tones[status] }}">{{ t('order_status.' ~ status) }}</span>
{% endmacro %}

{% macro chat_badge(thread) %}
  {% if thread.state == 'bot' %}
    <span class="badge tone-neutral">{{ t('chats.with_bot') }}</span>
  {% elif thread.state == 'waiting' %}
    <span class="badge tone-warning">{{ t('chats.waiting') }}</span>
  {% elif thread.last_message.author == 'user' %}
    <span class="badge tone-warning">{{ t('chats.waiting_for', name=thread.agent_name) }}</span>
  {% else %}
    <span class="badge tone-success">{{ t('chats.answered_by', name=thread.agent_name) }}</span>
  {% endif %}
{% endmacro %}

{% macro empty_state(title, message) %}
  <div class="card empty">
    <h2>{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
  </div>
{% endmacro %}
