from kalitka.billing.models import LineType, StatementLine
from kalitka.localization import Language

LINE_TITLES = {
    Language.ENGLISH: {
        LineType.FEE: "Monthly fee",
        LineType.TOP_UP: "Top-up",
        LineType.REFUND: "Refund to card",
        LineType.EXTERNAL_PAYMENT: "Payment",
        LineType.ADJUSTMENT: "Adjustment",
        LineType.OPENING_BALANCE: "Balance brought forward",
    },
    Language.RUSSIAN: {
        LineType.FEE: "Абонентская плата",
        LineType.TOP_UP: "Пополнение",
        LineType.REFUND: "Возврат на карту",
        LineType.EXTERNAL_PAYMENT: "Платёж",
        LineType.ADJUSTMENT: "Перерасчёт",
        LineType.OPENING_BALANCE: "Перенос остатка",
    },
}

STATEMENT_TEXTS = {
    Language.ENGLISH: {
        "title": "Statement for {month}",
        "contract": "Contract {contract_no}",
        "mail": "Hello,\n\nYour statement for {month}, contract {contract_no}, is attached.\n\nKalitka",
        "lines": "Charges and credits",
        "no_lines": "No charges or credits",
        "opening_balance": "Balance at the start of the month",
        "closing_balance": "Balance on {date}",
        "service_total": "Total for this service",
    },
    Language.RUSSIAN: {
        "title": "Выписка за {month}",
        "contract": "Договор {contract_no}",
        "mail": "Здравствуйте!\n\nВыписка по договору {contract_no} за {month} года во вложении.\n\nКалитка",
        "lines": "Начисления и платежи",
        "no_lines": "Начислений и платежей нет",
        "opening_balance": "Баланс на начало месяца",
        "closing_balance": "Баланс на {date}",
        "service_total": "Итого по услуге",
    },
}


def get_line_title(line: StatementLine, language: Language) -> str:
    return line.tariff.get_name(language) if line.tariff else LINE_TITLES[language][line.type]
