import { defineTexts } from '../translation';

export const homeTexts = defineTexts(
  {
    home: {
      greeting: { night: 'Hello', morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
      addresses: 'Your addresses',
      switchAddress: 'Switches the address',
      contract: 'Contract {{contractNo}}',
      balance: 'Balance',
      dueBy: '{{amount}} due by {{day}}',
      due: '{{amount}} due',
      nothingDue: 'Nothing to pay',
      recentVisitors: 'Recent visitors',
      noVisitors: 'Nobody has rung yet. You’ll see each visitor’s picture here.',
    },
  },
  {
    home: {
      greeting: { night: 'Доброй ночи', morning: 'Доброе утро', afternoon: 'Добрый день', evening: 'Добрый вечер' },
      addresses: 'Ваши адреса',
      switchAddress: 'Переключает адрес',
      contract: 'Договор {{contractNo}}',
      balance: 'Баланс',
      dueBy: '{{amount}} к оплате до {{day}}',
      due: '{{amount}} к оплате',
      nothingDue: 'Всё оплачено',
      recentVisitors: 'Недавние гости',
      noVisitors: 'Пока никто не звонил. Здесь появятся снимки гостей.',
    },
  },
);
