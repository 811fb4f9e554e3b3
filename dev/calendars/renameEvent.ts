import { z } from 'zod';

import { SetupError, runScript } from '../../scripts/support/runScript';
import { CALENDAR_SERVER_URL } from './calendarServerSettings';

const replySchema = z.object({ renamedCount: z.int() });

void runScript(async () => {
  const [title, newTitle] = process.argv.slice(2);
  if (title === undefined || newTitle === undefined)
    throw new SetupError('Usage: npm run calendar:rename -- "<title>" "<new title>"');

  const response = await fetch(`${CALENDAR_SERVER_URL}/rename`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ title, newTitle }),
  }).catch(() => {
    throw new SetupError(`No calendar server is at ${CALENDAR_SERVER_URL}. Start npm run dev.`);
  });
  const { renamedCount } = replySchema.parse(await response.json());
  if (renamedCount === 0) throw new SetupError(`No event has the title "${title}".`);
  console.log(`Occurrences renamed to "${newTitle}": ${renamedCount}`);
});
