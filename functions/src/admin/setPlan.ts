import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { emailSchema } from '../../../src/domain/documents/fields';
import { PLANS } from '../../../src/domain/plans/entitlements';
import { grantPlan } from '../billing/subscriptions';
import { findUser } from '../platform/callers';

const USAGE = `Usage: npm run set-plan -- <project id> <e-mail> <${PLANS.join('|')}>`;
const argumentsSchema = z.tuple([z.string().min(1), emailSchema, z.enum(PLANS)]);

async function setPlan(commandArguments: string[]): Promise<void> {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error(USAGE);
  const [projectId, email, grantedPlan] = data;

  initializeApp({ projectId });
  const user = await findUser({ email });
  if (!user) throw new Error(`Project ${projectId} has no account with e-mail ${email}`);
  const plan = await grantPlan(user.uid, grantedPlan);
  console.log(`Granted ${grantedPlan} to ${email}; their workspaces are on ${plan}`);
}

setPlan(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
