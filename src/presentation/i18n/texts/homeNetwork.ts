import { defineTexts } from '../translation';
import { networkStatusTexts } from './networkStatus';
import { scheduleTexts } from './schedule';
import { socketTexts } from './sockets';

export const homeNetworkTexts = {
  en: { ...scheduleTexts.en, ...networkStatusTexts.en, ...socketTexts.en },
  ru: { ...scheduleTexts.ru, ...networkStatusTexts.ru, ...socketTexts.ru },
};

export const homeNetworkErrorTexts = defineTexts(
  {
    debt_block: 'The internet comes back once the overdue amount is paid.',
    line_required: 'Your line isn’t set up in the app yet. Ask support to add it.',
    schedule_changed: 'Someone has just changed the schedule. Check it and try again.',
    socket_broker_unavailable: 'We can’t reach your sockets right now. Try again.',
  },
  {
    debt_block: 'Интернет включится после оплаты задолженности.',
    line_required: 'Ваша линия ещё не добавлена в приложение. Напишите в поддержку.',
    schedule_changed: 'Расписание только что изменили. Проверьте его и повторите.',
    socket_broker_unavailable: 'Сейчас нет связи с розетками. Повторите попытку.',
  },
);
