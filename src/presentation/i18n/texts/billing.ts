import { defineTexts } from '../translation';

export const billingTexts = defineTexts({}, {});

export const billingErrorTexts = defineTexts(
  {
    mail_unavailable: 'We couldn’t send the email. Try again in a few minutes.',
    mail_recipient_refused: 'This address doesn’t accept mail. Check it for typos.',
  },
  {
    mail_unavailable: 'Не удалось отправить письмо. Повторите через несколько минут.',
    mail_recipient_refused: 'Этот адрес не принимает почту. Проверьте, нет ли опечатки.',
  },
);
