import dayjs from 'dayjs';

import { DEFAULT_CLIENT_FIELDS } from '../../src/domain/documents/client';
import type { DocumentRecord } from '../../src/domain/documents/collections';
import { buildServerSyncFields } from '../../src/domain/documents/fields';
import { DEFAULT_PROJECT_FIELDS } from '../../src/domain/documents/project';
import { getRateId } from '../../src/domain/documents/rate';
import { getEntryId } from '../../src/domain/documents/timeEntry';
import { buildEntryFields, type NewEntryInput } from '../../src/domain/entries/entryFields';
import { hasFeature, type Plan } from '../../src/domain/plans/entitlements';
import { MS_PER_MINUTE } from '../../src/domain/time/units';
import { pickProjectColor } from '../../src/theme/projectColors';
import type { DemoClient } from './demoCatalog';
import { createRandom, type Random } from './random';

const HISTORY_DAY_COUNT = 35;
const ENTRIES_PER_DAY = 6;
const LUNCH_INDEX = 3;
const HOURLY_COST = 40;

export interface DemoWorkspace {
  workspaceId: string;
  ownerId: string;
  plan: Plan;
  clients: readonly DemoClient[];
  /** The users who get entries, an hourly cost and all project assignments. */
  workerIds: string[];
  now: number;
}

function getDemoId({ workspaceId }: DemoWorkspace, name: string): string {
  return `${workspaceId}-${name.toLowerCase().replace(/\W+/g, '-')}`;
}

export function buildSyncFields({ workspaceId, now }: DemoWorkspace, id: string) {
  return buildServerSyncFields(id, workspaceId, now);
}

function buildOwnedFields(workspace: DemoWorkspace, id: string) {
  return { ...buildSyncFields(workspace, id), owner_id: workspace.ownerId };
}

function buildRateRecord(
  workspace: DemoWorkspace,
  subjectId: string,
  amount?: number,
  fixedPrice?: number,
): DocumentRecord {
  return {
    collection: 'rates',
    document: {
      ...buildOwnedFields(workspace, getRateId(workspace.workspaceId, subjectId)),
      hourly_rate: amount === undefined ? [] : [{ effective_from: null, amount }],
      fixed_price: fixedPrice ?? null,
    },
  };
}

function buildCatalogRecords(workspace: DemoWorkspace): DocumentRecord[] {
  const records: DocumentRecord[] = [];
  const usedColors: string[] = [];
  for (const client of workspace.clients) {
    const clientId = getDemoId(workspace, client.name);
    records.push(
      {
        collection: 'clients',
        document: {
          ...buildOwnedFields(workspace, clientId),
          ...DEFAULT_CLIENT_FIELDS,
          name: client.name,
        },
      },
      buildRateRecord(workspace, clientId, client.hourlyRate),
    );
    for (const project of client.projects) {
      const projectId = getDemoId(workspace, project.name);
      const fixedPrice = hasFeature(workspace.plan, 'fixedPrice') ? project.fixedPrice : undefined;
      const color = pickProjectColor(usedColors);
      usedColors.push(color);
      records.push(
        {
          collection: 'projects',
          document: {
            ...buildOwnedFields(workspace, projectId),
            ...DEFAULT_PROJECT_FIELDS,
            client_id: clientId,
            name: project.name,
            color,
            billing: fixedPrice === undefined ? 'hourly' : 'fixed',
            budget_hours: project.budgetHours
              ? project.budgetHours * workspace.workerIds.length
              : null,
            budget_period: project.isRetainer ? 'monthly' : 'total',
            member_ids: workspace.workerIds,
          },
        },
        buildRateRecord(workspace, projectId, project.hourlyRate, fixedPrice),
        ...project.todos.map((title, index): DocumentRecord => ({
          collection: 'todos',
          document: {
            ...buildOwnedFields(workspace, getDemoId(workspace, title)),
            project_id: projectId,
            title,
            status: 'open',
            estimate_min: (index + 2) * 240,
            source: 'manual',
            created_at: workspace.now - 1000 + index,
          },
        })),
      );
    }
  }
  return records;
}

function buildWorkday(workspace: DemoWorkspace, dayStart: number, random: Random): NewEntryInput[] {
  const projects = workspace.clients.flatMap((client) => client.projects);
  const entries: NewEntryInput[] = [];
  let start = dayStart + (510 + random.drawInteger(3) * 15) * MS_PER_MINUTE;
  for (let index = 0; index < ENTRIES_PER_DAY; index += 1) {
    const quarterHourCount =
      index === LUNCH_INDEX ? 1 + random.drawInteger(4) : 3 + random.drawInteger(6);
    const end = start + quarterHourCount * 15 * MS_PER_MINUTE;
    const project = random.pickItem(projects);
    entries.push(
      index === LUNCH_INDEX
        ? { start, end, description: 'Lunch', is_break: true }
        : {
            start,
            end,
            description: random.pickItem(project.notes),
            project_id: getDemoId(workspace, project.name),
          },
    );
    start = end + random.pickItem([0, 0, 0, 30]) * MS_PER_MINUTE;
  }
  return entries;
}

function buildEntryRecords(
  workspace: DemoWorkspace,
  userId: string,
  random: Random,
): DocumentRecord[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    dayjs(workspace.now).subtract(index, 'day').startOf('day'),
  )
    .filter((day, index) => index === 0 || (day.day() !== 0 && day.day() !== 6))
    .flatMap((day) => buildWorkday(workspace, day.valueOf(), random))
    .filter(({ end }) => end !== null && end <= workspace.now)
    .map((input) => ({
      collection: 'timeEntries',
      document: {
        ...buildSyncFields(
          workspace,
          getEntryId(userId, getDemoId(workspace, String(input.start))),
        ),
        ...buildEntryFields(input),
        user_id: userId,
      },
    }));
}

/** Returns clients, projects, rates, todos and five weeks of entries up to `workspace.now`. */
export function buildDemoRecords(workspace: DemoWorkspace): DocumentRecord[] {
  if (workspace.clients.length === 0) return [];
  const random = createRandom(7);
  return [
    ...buildCatalogRecords(workspace),
    ...workspace.workerIds.flatMap((userId) => [
      buildRateRecord(workspace, userId, HOURLY_COST),
      ...buildEntryRecords(workspace, userId, random),
    ]),
  ];
}
