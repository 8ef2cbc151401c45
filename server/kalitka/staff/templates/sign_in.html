{% extends "layout.html" %}

{% block page %}
  <form method="post" action="/staff/sign-in" class="card stack sign-in">
    <h1>{% block heading %}{{ t('sign_in.title') }}{% endblock %}</h1>
    {{ parts.error_banner() }}
    {{ parts.csrf_field() }}
    <label>{{ t('sign_in.login') }}
      <input name="login" value="{{ submitted.get('login', '') }}" autocomplete="username" autocapitalize="none" maxlength="64" required autofocus>
    </label>
    <label>{{ t('sign_in.password') }}
      <input name="password" type="password" autocomplete="current-password" required>
    </label>
    <button>{{ t('sign_in.action') }}</button>
  </form>
{% endblock %}
