/** The header names of Daystint, Toggl Track, Clockify and Harvest. An earlier alias wins. */
const COLUMN_ALIASES = {
  startDate: ['start date', 'date', 'spent date'],
  startTime: ['start time', 'start', 'started at'],
  endDate: ['end date', 'stop date'],
  endTime: ['end time', 'stop time', 'end', 'stop', 'ended at'],
  duration: ['duration'],
  durationHours: ['duration (h)', 'hours', 'duration (decimal)', 'time (h)', 'time (decimal)'],
  durationSeconds: ['duration (seconds)'],
  description: ['description', 'notes', 'note'],
  client: ['client', 'client name'],
  project: ['project', 'project name'],
  task: ['task', 'activity'],
  billable: ['billable'],
  isBreak: ['is break'],
  hourlyRate: ['hourly rate'],
  currency: ['currency'],
  email: ['email'],
  user: ['user', 'member'],
  firstName: ['first name'],
  lastName: ['last name'],
};

export type ColumnName = keyof typeof COLUMN_ALIASES;
export type ColumnIndexes = ReadonlyMap<ColumnName, number>;

/** Ignores case, spacing and punctuation, so that `Start_Date` and `Billable?` match. */
function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the index in `headerCells` of each column that is present. */
export function matchColumns(headerCells: readonly string[]): ColumnIndexes {
  const headers = headerCells.map(normalizeHeader);
  const columns = new Map<ColumnName, number>();
  for (const name of Object.keys(COLUMN_ALIASES) as ColumnName[]) {
    const index = COLUMN_ALIASES[name]
      .map((alias) => headers.indexOf(normalizeHeader(alias)))
      .find((candidate) => candidate >= 0);
    if (index !== undefined) columns.set(name, index);
  }
  return columns;
}
