{% extends "base.html" %}
{% block body %}
<main class="card">
  {% if language == "ru" %}
  <h1>Вернитесь в приложение</h1>
  <p class="secondary">Результат оплаты появится в разделе «Платежи».</p>
  {% else %}
  <h1>Return to the app</h1>
  <p class="secondary">You’ll find the result in Payments.</p>
  {% endif %}
</main>
{% endblock %}
