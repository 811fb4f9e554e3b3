import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { ReceiptStatus } from '../../../src/domain/callables/billing';
import type { Workspace } from '../../../src/domain/documents/workspace';
import {
  getHigherPlan,
  includesTier,
  type PaidPlan,
  type Plan,
} from '../../../src/domain/plans/entitlements';
import { getCollection } from '../platform/documents';
import { hashDocumentId } from '../platform/hashDocumentId';
import type { VerifiedPurchase } from './receiptVerifier';

/** A user's active purchase. Only a user who has one can lose a plan automatically. */
interface Subscription {
  purchase_id: string;
  tier: PaidPlan;
  receipt: string;
  /** The plan without the purchase: Free, or what an operator set. */
  granted_plan: Plan;
}

export function getSubscriptionReference(userId: string): DocumentReference<Subscription> {
  return getFirestore().collection('subscriptions').doc(userId) as DocumentReference<Subscription>;
}

/** Binds each purchase, by its hashed id, to the first account that presented it. */
export function getPurchaseOwners(): CollectionReference<{ user_id: string }> {
  return getFirestore().collection('purchaseOwners') as CollectionReference<{ user_id: string }>;
}

export function queryOwnedWorkspaces(userId: string): Query<Workspace> {
  return getCollection('workspaces').where('owner_id', '==', userId);
}

async function readPlanState(transaction: Transaction, userId: string) {
  const subscription = (await transaction.get(getSubscriptionReference(userId))).data();
  const { docs } = await transaction.get(queryOwnedWorkspaces(userId));
  const workspaces = docs.map((snapshot) => snapshot.data());
  const currentPlan = workspaces.map(({ plan }) => plan).reduce(getHigherPlan, 'free');
  return { subscription, workspaces, grantedPlan: subscription?.granted_plan ?? currentPlan };
}

function writePlan(transaction: Transaction, workspaces: readonly Workspace[], plan: Plan): void {
  for (const workspace of workspaces.filter((candidate) => candidate.plan !== plan)) {
    // `updated_at` is unchanged, so that settings still pending on a device win the next conflict.
    transaction.set(getCollection('workspaces').doc(workspace.id), { ...workspace, plan });
  }
}

/** Applies the state of `purchase` to every workspace that `userId` owns. */
export function recordPurchase(
  userId: string,
  purchase: VerifiedPurchase,
  receipt: string,
): Promise<ReceiptStatus> {
  const ownerReference = getPurchaseOwners().doc(hashDocumentId(purchase.id));
  const subscriptionReference = getSubscriptionReference(userId);

  return getFirestore().runTransaction(async (transaction) => {
    const owner = (await transaction.get(ownerReference)).data();
    if (owner && owner.user_id !== userId) return 'otherAccount';
    const { subscription, workspaces, grantedPlan } = await readPlanState(transaction, userId);
    const isRecorded = subscription?.purchase_id === purchase.id;

    if (!purchase.isActive) {
      if (isRecorded) {
        transaction.delete(subscriptionReference);
        writePlan(transaction, workspaces, grantedPlan);
      }
      return 'expired';
    }

    if (!owner) transaction.set(ownerReference, { user_id: userId });
    // A cheaper purchase from a second store does not replace the recorded one.
    if (isRecorded || includesTier(purchase.tier, subscription?.tier ?? 'free')) {
      transaction.set(subscriptionReference, {
        purchase_id: purchase.id,
        tier: purchase.tier,
        receipt,
        granted_plan: grantedPlan,
      });
      writePlan(transaction, workspaces, getHigherPlan(grantedPlan, purchase.tier));
    }
    return 'active';
  });
}

/** Sets the plan that `userId` has without a purchase. Returns the plan that then applies. */
export function grantPlan(userId: string, grantedPlan: Plan): Promise<Plan> {
  return getFirestore().runTransaction(async (transaction) => {
    const { subscription, workspaces } = await readPlanState(transaction, userId);
    if (workspaces.length === 0) {
      throw new Error(`User ${userId} owns no workspace; the first sign-in creates one`);
    }
    if (subscription) {
      transaction.update(getSubscriptionReference(userId), { granted_plan: grantedPlan });
    }
    const plan = getHigherPlan(grantedPlan, subscription?.tier ?? 'free');
    writePlan(transaction, workspaces, plan);
    return plan;
  });
}
