{% extends "layout.html" %}

{% block heading %}{{ t('common.error_title') }}{% endblock %}

{% block content %}<p><a href="/staff">{{ t('common.back_to_chats') }}</a></p>{% endblock %}
