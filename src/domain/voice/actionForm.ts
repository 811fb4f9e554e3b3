import dayjs from 'dayjs';
import { z } from 'zod';

import type { ProjectFields } from '../documents/project';
import type { DateRange } from '../reports/dateRanges';
import { formatIsoDate } from '../time/days';
import { MS_PER_MINUTE } from '../time/units';
import { formatEstimate, parseEstimateMinutes } from '../todos/todoForm';
import type { Proposal, ProposalPlan } from './proposal';
import { voiceActionSchema, type VoiceAction } from './voiceAction';

/** The fields of an action as they are typed. Only those of its `type` are defined. */
export interface ActionFormValues {
  type: VoiceAction['type'];
  title?: string;
  description?: string;
  projectName?: string;
  clientName?: string;
  start?: number;
  durationMinutes?: string;
  estimateMinutes?: string;
  status?: ProjectFields['status'];
  period?: DateRange;
}

function getSpokenValues(action: VoiceAction): ActionFormValues {
  return {
    type: action.type,
    ...('title' in action && { title: action.title }),
    ...('description' in action && { description: action.description }),
    ...('projectName' in action && { projectName: action.projectName ?? '' }),
    ...('clientName' in action && { clientName: action.clientName ?? '' }),
    ...('status' in action && { status: action.status }),
    ...('estimateMinutes' in action && {
      estimateMinutes:
        action.estimateMinutes === null ? '' : formatEstimate(action.estimateMinutes),
    }),
  };
}

export function getActionFormValues({ action, times, report }: ProposalPlan): ActionFormValues {
  return {
    ...getSpokenValues(action),
    ...(action.type === 'logTime' &&
      times?.end && {
        start: times.start,
        durationMinutes: formatEstimate((times.end - times.start) / MS_PER_MINUTE),
      }),
    period: report,
  };
}

function buildAction({ start, ...values }: ActionFormValues): unknown {
  return {
    ...values,
    projectName: values.projectName?.trim() || null,
    clientName: values.clientName?.trim() || null,
    durationMinutes: parseEstimateMinutes(values.durationMinutes ?? ''),
    estimateMinutes: parseEstimateMinutes(values.estimateMinutes ?? ''),
    ...(start !== undefined && {
      date: formatIsoDate(start),
      startTime: dayjs(start).format('HH:mm'),
    }),
  };
}

function isDurationReadable(text: string | undefined): boolean {
  return text === undefined || parseEstimateMinutes(text) !== null;
}

export const actionFormSchema = z
  .custom<ActionFormValues>()
  .refine(({ type, clientName }) => type !== 'createClient' || clientName?.trim(), {
    path: ['clientName'],
    error: 'nameRequired',
  })
  .refine(
    ({ type, projectName }) =>
      (type !== 'createProject' && type !== 'setProjectStatus') || projectName?.trim(),
    { path: ['projectName'], error: 'nameRequired' },
  )
  .refine((values) => isDurationReadable(values.durationMinutes), {
    path: ['durationMinutes'],
    error: 'estimateInvalid',
  })
  .refine((values) => isDurationReadable(values.estimateMinutes?.trim() || undefined), {
    path: ['estimateMinutes'],
    error: 'estimateInvalid',
  })
  .transform(buildAction)
  .pipe(voiceActionSchema);

/** Replaces the action of `proposal`. Its answers are kept only if no name changed. */
export function reviseProposal(
  { id, action, answers }: Proposal,
  newAction: VoiceAction,
): Proposal {
  const oldValues = getSpokenValues(action);
  const newValues = getSpokenValues(newAction);
  const hasSameNames =
    oldValues.clientName === newValues.clientName &&
    oldValues.projectName === newValues.projectName;
  const todo = oldValues.title === newValues.title ? answers.todo : undefined;
  return { id, action: newAction, answers: hasSameNames ? { ...answers, todo } : {} };
}
