import { parseArgs } from 'node:util';

import { REWRITE_STYLES } from '../../src/domain/documents/client';
import { evaluateNote, formatNoteResult, formatSummary, type NoteResult } from './evaluateProvider';
import { EVALUATION_NOTES } from './evaluationNotes';
import { describeAiProvider, selectAiProvider } from './selectAiProvider';

// Usage: npm run evaluate:rewrite -- [--model <name>] [--style client_ready|concise]

async function runEvaluation(): Promise<void> {
  const { values: options } = parseArgs({
    options: { model: { type: 'string' }, style: { type: 'string', default: 'client_ready' } },
  });
  const style = REWRITE_STYLES.find((name) => name === options.style);
  if (!style)
    throw new Error(`--style must be ${REWRITE_STYLES.join(' or ')}, received ${options.style}`);
  const environment = { ...process.env, LLM_MODEL: options.model ?? process.env.LLM_MODEL };
  const provider = selectAiProvider(environment);

  const results: NoteResult[] = [];
  for (const note of EVALUATION_NOTES) {
    const result = await evaluateNote(provider, note, style);
    results.push(result);
    console.log(formatNoteResult(result));
  }
  console.log(`\nProvider: ${describeAiProvider(environment)}`);
  console.log(formatSummary(results).join('\n'));
}

runEvaluation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
