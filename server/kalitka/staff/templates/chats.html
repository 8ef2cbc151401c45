{% extends "layout.html" %}
{% set section = 'chats' %}
{% set live_url = '/staff/chats' %}

{% block heading %}{{ t('chats.title') }}{% endblock %}

{% block title %}
  {%- set waiting_count = threads | rejectattr('last_message.author', 'eq', 'agent') | list | length -%}
  {% if waiting_count %}({{ waiting_count }}) {% endif %}{{ super() }}
{%- endblock %}

{% block content %}
  <div id="queue" data-live>
    {% if threads %}
      <div class="card list">
        {% for thread in threads %}
          <a class="list-row" href="/staff/chats/{{ thread.id }}">
            <span>
              <strong>{{ thread.user_name or thread.user_phone }}</strong>
              <small>{{ t('common.contract_no', number=thread.contract_no) if thread.contract_no else t('account.no_contract') }}</small>
            </span>
            <span class="excerpt">{{ thread.last_user_text or t('chats.handed_over') }}</span>
            <span class="secondary">{{ parts.local_time(thread.last_message.at) }}</span>
            {{ parts.chat_badge(thread) }}
          </a>
        {% endfor %}
      </div>
    {% else %}
      {{ parts.empty_state(t('chats.empty_title'), t('chats.empty_message')) }}
    {% endif %}
  </div>
{% endblock %}
