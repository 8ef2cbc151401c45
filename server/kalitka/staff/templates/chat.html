{% extends "layout.html" %}
{% set section = 'chats' %}
{% set chat_url = '/staff/chats/' ~ thread.id %}
{% set live_url = none if cursor else chat_url %}

{% block heading %}{{ thread.user_name or thread.user_phone }}{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card conversation">
      <div id="chat-state" class="row spread" data-live>
        {{ parts.chat_badge(thread) }}
        {% if thread.state != 'bot' and not cursor %}
          <form method="post" action="{{ chat_url }}/close">
            {{ parts.csrf_field() }}
            <input type="hidden" name="sequence" value="{{ thread.last_message.sequence }}">
            <button class="tone-primary">{{ t('chats.close') }}</button>
          </form>
        {% endif %}
      </div>
      <div class="message-scroll">
        <div id="messages" class="messages" role="log" data-live>
          {% if messages.next_cursor %}<a class="notice" href="{{ chat_url }}?cursor={{ messages.next_cursor }}">{{ t('chats.earlier') }}</a>{% endif %}
          {% for message in messages.items | reverse %}
            {% if message.kind in ['handed_over', 'agent_joined', 'closed'] %}
              <small class="notice">{{ t('chats.' ~ message.kind, name=message.agent_name) }} · {{ parts.local_time(message.at) }}</small>
            {% else %}
              <div class="message from-{{ message.author }}">
                <p class="user-text">{{ message.text }}</p>
                <small>
                  {% if message.kind == 'unhelpful_answer' %}<strong>{{ t('chats.not_helpful') }}</strong> ·{% endif %}
                  {% if message.author != 'user' %}{{ message.agent_name or t('chats.bot') }} ·{% endif %}
                  {{ parts.local_time(message.at) }}
                </small>
              </div>
            {% endif %}
          {% endfor %}
          {% if cursor %}<a class="notice" href="{{ chat_url }}">{{ t('chats.latest') }}</a>{% endif %}
        </div>
      </div>
      <form method="post" action="{{ chat_url }}/reply" class="row composer">
        {{ parts.csrf_field() }}
        <input type="hidden" name="idempotencyKey" value="{{ idempotency_key }}" autocomplete="off">
        <textarea name="text" aria-label="{{ t('chats.reply') }}" placeholder="{{ t('chats.reply_hint') }}" rows="2" maxlength="{{ max_message_length }}" required autofocus>{{ submitted.get('text', '') }}</textarea>
        <button>{{ t('chats.send') }}</button>
      </form>
    </section>
    <aside id="account" class="stack" data-live>{% include "account_summary.html" %}</aside>
  </div>
{% endblock %}
