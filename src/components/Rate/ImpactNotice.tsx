import type { Change } from '../../domain/changes/change';
import type { RateSubject } from '../../domain/rates/rateSubject';
import { useChangeContext } from '../../hooks/useChangeContext';
import { Notice } from '../UI/Notice';
import { describeRateImpact } from './describeImpact';

interface ImpactNoticeProps {
  subject: RateSubject;
  changes: readonly Change[];
}

/** Says, before a form is saved, what its changes do to the figures of tracked time. */
export function ImpactNotice({ subject, changes }: ImpactNoticeProps) {
  const { message, isChanged } = describeRateImpact(subject, changes, useChangeContext());
  return <Notice tone={isChanged ? 'warning' : 'neutral'} message={message} />;
}
