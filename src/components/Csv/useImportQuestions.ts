import { useTranslation } from 'react-i18next';

import type { CsvFailure, DateOrder, ParsedEntryCsv } from '../../domain/csv/csvRows';
import { parseDateCell } from '../../domain/csv/dateCells';
import { listPeople, selectPersonRows } from '../../domain/csv/people';
import { useChoice, useOptionPicker } from '../../hooks/useChoice';
import { formatDate } from '../../locales/dateFormats';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

function formatExampleDate(cell: string, dateOrder: DateOrder): string {
  const isoDate = new Date(parseDateCell(cell, dateOrder) ?? 0).toISOString().slice(0, 10);
  return formatDate(isoDate, 'dayMonthYear');
}

/** The questions that a file can leave open. Each resolves to undefined on dismissal. */
export function useImportQuestions() {
  const { t } = useTranslation();
  const askChoice = useChoice();
  const pickOption = useOptionPicker();

  function askDateOrder({ value = '', rowNumber }: CsvFailure): Promise<DateOrder | undefined> {
    return askChoice({
      title: t('csvImport.dateOrder.title'),
      message: t('csvImport.dateOrder.message', { value, rowNumber }),
      choices: DATE_ORDERS.map((order) => ({
        value: order,
        label: t(`csvImport.dateOrder.${order}`, { date: formatExampleDate(value, order) }),
      })),
    });
  }

  /** Resolves to the rows of one person, and asks which when the file has several. */
  async function pickPersonRows(parsed: ParsedEntryCsv): Promise<ParsedEntryCsv | undefined> {
    const people = listPeople(parsed.rows);
    if (people.length <= 1) return parsed;
    const pickedPerson = await pickOption({
      title: t('csvImport.person.title'),
      message: t('csvImport.person.message'),
      options: people.map(({ person, rowCount }) => ({
        value: person,
        label: person || t('csvImport.person.unnamed'),
        description: t('csvImport.person.rowCount', { count: rowCount }),
      })),
    });
    return pickedPerson === undefined ? undefined : selectPersonRows(parsed, pickedPerson);
  }

  return { askDateOrder, pickPersonRows };
}
