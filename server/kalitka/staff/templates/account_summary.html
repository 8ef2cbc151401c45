<section class="card">
  <h2>{{ t('common.contract_no', number=summary.account.contract_no) if summary else t('account.no_contract') }}</h2>
  <dl>
    <dt>{{ t('account.phone') }}</dt>
    <dd><a href="tel:{{ thread.user_phone }}">{{ thread.user_phone }}</a></dd>
    <dt>{{ t('account.language') }}</dt>
    <dd>{{ t('account.language_' ~ thread.language) }}</dd>
    {% if summary %}
      <dt>{{ t('account.holder') }}</dt>
      <dd>{{ summary.holder_name }}</dd>
      {% for address in summary.addresses %}
        <dt>{{ t('common.address') }}</dt>
        <dd>{{ parts.address_line(address) }}</dd>
      {% endfor %}
      <dt>{{ t('account.internet') }}</dt>
      <dd><span class="badge tone-{{ 'success' if summary.block_reason == 'none' else 'warning' }}">{{ t('block_reason.' ~ summary.block_reason) }}</span></dd>
      <dt>{{ t('account.balance') }}</dt>
      <dd>
        {{ format_money(summary.account.balance) }}
        {% if summary.account.due_amount and summary.account.due_date %}<small>{{ t('account.due_by', date=format_date(summary.account.due_date)) }}</small>{% endif %}
      </dd>
      <dt>{{ t('account.unpaid_bills') }}</dt>
      <dd>{{ format_money(summary.unpaid_invoice_amount) }}</dd>
      {% if summary.last_payment %}
        <dt>{{ t('account.last_payment') }}</dt>
        <dd>
          {{ format_money(summary.last_payment.amount) }}
          <small>{{ t('payment_status.' ~ summary.last_payment.status) }} · {{ parts.local_time(summary.last_payment.created_at) }}</small>
        </dd>
      {% endif %}
    {% endif %}
  </dl>
</section>
{% if summary and summary.outage_text %}
  <p class="banner tone-warning">{{ t('account.outage', text=summary.outage_text) }}</p>
{% endif %}
{% if summary and summary.open_orders %}
  <section class="card stack">
    <h2>{{ t('account.open_orders') }}</h2>
    {% for order in summary.open_orders %}
      <p class="row spread"><a href="/staff/orders/{{ order.id }}">{{ order.type_name }}</a>{{ parts.order_badge(order.status) }}</p>
    {% endfor %}
  </section>
{% endif %}
