import { deleteAccount } from './accounts/deleteAccount';
import { createIssueMagicCode } from './accounts/issueMagicCode';
import { verifyMagicCode } from './accounts/verifyMagicCode';
import type { AiProvider } from './ai/aiProvider';
import { createBillingFunctions } from './billing/createBillingFunctions';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { CalendarSettings } from './calendars/calendarSettings';
import { createCalendarFunctions } from './calendars/createCalendarFunctions';
import { revokeDashboard, saveDashboard } from './dashboards/dashboardCallables';
import { getDashboard } from './dashboards/getDashboard';
import type { Mailer } from './mail/mailer';
import { createRewriteDescription } from './rewrite/rewriteDescription';
import { updateClient, updateProject, updateRate, updateTodo } from './sync/updateSharedDocument';
import { createTeamFunctions } from './teams/createTeamFunctions';
import { createWorkspace } from './workspaces/createWorkspace';
import { createTodosFromText } from './todos/todosFromText';
import { createParseVoice } from './voice/parseVoice';
import type { Transcriber } from './voice/transcriber';
import { createTranscriptionFunctions } from './voice/transcriptionFunctions';
import { ensureWorkspace } from './workspaces/ensureWorkspace';
import { listWorkspaces } from './workspaces/listWorkspaces';

/** Everything that differs between production, development and tests. */
export interface FunctionDependencies {
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  calendarSettings: CalendarSettings;
  /** Called for each request, so that missing model settings fail only the AI functions. */
  getAiProvider: () => AiProvider;
  /** Null makes the app offer its text box in place of the microphone. */
  transcriber: Transcriber | null;
}

/** Returns the Cloud Functions by their deployed names. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ensureWorkspace,
    createWorkspace,
    listWorkspaces,
    updateClient,
    updateProject,
    updateRate,
    updateTodo,
    issueMagicCode: createIssueMagicCode(dependencies.mailer),
    verifyMagicCode,
    deleteAccount,
    saveDashboard,
    revokeDashboard,
    getDashboard,
    rewriteDescription: createRewriteDescription(dependencies.getAiProvider),
    parseVoice: createParseVoice(dependencies.getAiProvider),
    todosFromText: createTodosFromText(dependencies.getAiProvider),
    ...createTranscriptionFunctions(dependencies.transcriber),
    ...createTeamFunctions(dependencies.mailer),
    ...createBillingFunctions(dependencies.receiptVerifier),
    ...createCalendarFunctions(dependencies.calendarSettings),
  };
}
