import { defineTexts } from '../translation';

export const networkStatusTexts = defineTexts(
  {
    networkStatus: {
      title: 'Network status',
      tileLabel: 'Network',
      checkedJustNow: 'Checked just now',
      checkedAt: 'Last checked {{time}}',
      line: 'Line',
      lineStates: { up: 'Up', down: 'Down' },
      router: 'Router',
      routerStates: { online: 'Online', offline: 'Offline', unknown: 'Couldn’t check', unmonitored: 'Not monitored' },
      speedTier: 'Speed tier',
      speed: '{{tierMbps}} Mbps',
      eta: 'Expected back by {{time}}.',
      etaMissed: 'We expected to finish by {{time}} and are still working.',
      etaUnknown: 'We’ll post a repair time as soon as we know it.',
      restartCheck: 'Restart check',
      checkAgainIn: 'Check again in {{time}}',
      offlineNote: 'Switch to mobile data to run a check',
      contactSupport: 'Contact support',
      showBlock: 'See why',
      checking: {
        title: 'Checking your connection',
        advice: 'We’re contacting your router and looking for faults on the line.',
      },
      outdated: {
        title: 'No faults at the last check',
        advice: 'Your phone can’t reach us now. If it’s on your home Wi-Fi, restart the router.',
      },
      diagnoses: {
        healthy: {
          badge: 'Online',
          title: 'Everything is working',
          advice: 'If one device is slow, move it closer to the router or reconnect it to Wi-Fi.',
        },
        outage: {
          badge: 'Outage',
          title: 'The line is down',
          advice: 'The fault is on our side. You don’t need to do anything.',
        },
        partial_outage: {
          badge: 'Repairs nearby',
          title: 'Repairs in your area',
          advice: 'Your router was online recently, but the connection may drop until we finish.',
        },
        line_down: {
          badge: 'Line down',
          title: 'No signal on your line',
          advice: 'Check that the router is on and our cable is plugged into it. If so, contact support.',
        },
        router_offline: {
          badge: 'Router offline',
          title: 'Your router is offline',
          advice: 'We see no fault on the line. Unplug the router for 10 seconds, wait 2 minutes and check again.',
        },
        router_unresponsive: {
          badge: 'No answer',
          title: 'Your router didn’t answer',
          advice: 'It was online a few minutes ago. If the internet works, all is well. If not, restart the router.',
        },
        router_unknown: {
          badge: 'No data',
          title: 'We can’t check your router',
          advice: 'Our monitoring isn’t responding. Your internet may be working normally. Try again in a few minutes.',
        },
        router_unmonitored: {
          badge: 'Line is up',
          title: 'No faults on the line',
          advice: 'We can’t see your router from here. If the internet isn’t working, restart it.',
        },
        blocked: {
          badge: 'Paused',
          title: 'The internet is switched off',
          advice: 'There’s no fault on the line: access is paused on your account.',
        },
      },
    },
  },
  {
    networkStatus: {
      title: 'Состояние сети',
      tileLabel: 'Сеть',
      checkedJustNow: 'Проверено только что',
      checkedAt: 'Последняя проверка: {{time}}',
      line: 'Линия',
      lineStates: { up: 'Работает', down: 'Не работает' },
      router: 'Роутер',
      routerStates: {
        online: 'В сети',
        offline: 'Не в сети',
        unknown: 'Не удалось проверить',
        unmonitored: 'Не отслеживается',
      },
      speedTier: 'Скорость по тарифу',
      speed: '{{tierMbps}} Мбит/с',
      eta: 'Планируем закончить к {{time}}.',
      etaMissed: 'Планировали закончить к {{time}}, работы продолжаются.',
      etaUnknown: 'Сообщим срок, как только он станет известен.',
      restartCheck: 'Проверить снова',
      checkAgainIn: 'Повторить через {{time}}',
      offlineNote: 'Для проверки включите мобильный интернет',
      contactSupport: 'Написать в поддержку',
      showBlock: 'Узнать причину',
      checking: { title: 'Проверяем соединение', advice: 'Связываемся с роутером и ищем неполадки на линии.' },
      outdated: {
        title: 'При последней проверке всё работало',
        advice: 'Сейчас у телефона нет связи с нами. Если он в домашней сети Wi-Fi, перезагрузите роутер.',
      },
      diagnoses: {
        healthy: {
          badge: 'Работает',
          title: 'Всё работает',
          advice: 'Если устройство работает медленно, поднесите его ближе к роутеру или переподключите к Wi-Fi.',
        },
        outage: {
          badge: 'Авария',
          title: 'Линия не работает',
          advice: 'Неполадка на нашей стороне. Вам ничего делать не нужно.',
        },
        partial_outage: {
          badge: 'Идут работы',
          title: 'Рядом идут работы',
          advice: 'Роутер недавно был в сети, но до конца работ связь может пропадать.',
        },
        line_down: {
          badge: 'Нет сигнала',
          title: 'На линии нет сигнала',
          advice: 'Проверьте, что роутер включён и наш кабель вставлен в него. Если так, напишите в поддержку.',
        },
        router_offline: {
          badge: 'Роутер не в сети',
          title: 'Роутер не в сети',
          advice: 'Неполадок на линии не видим. Выключите роутер на 10 секунд, подождите 2 минуты и проверьте снова.',
        },
        router_unresponsive: {
          badge: 'Нет ответа',
          title: 'Роутер не ответил',
          advice:
            'Несколько минут назад он был в сети. Если интернет есть, всё в порядке. Если нет, перезагрузите роутер.',
        },
        router_unknown: {
          badge: 'Нет данных',
          title: 'Не можем проверить роутер',
          advice:
            'Наша система проверки не отвечает. Интернет при этом может работать. Повторите через несколько минут.',
        },
        router_unmonitored: {
          badge: 'Без аварий',
          title: 'На линии нет неполадок',
          advice: 'Ваш роутер нам не виден. Если интернета нет, перезагрузите его.',
        },
        blocked: {
          badge: 'На паузе',
          title: 'Интернет выключен',
          advice: 'Линия исправна: доступ по вашему договору приостановлен.',
        },
      },
    },
  },
);
