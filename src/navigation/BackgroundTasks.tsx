import { TimeZoneMonitor } from '../components/App/TimeZoneMonitor';
import { CalendarMonitor } from '../components/Calendars/CalendarMonitor';
import { EntitlementMonitor } from '../components/Plan/EntitlementMonitor';
import { BillingWarnings } from '../components/Project/BillingWarnings';
import { DeletedParentMonitor } from '../components/Team/DeletedParentMonitor';
import { MembershipMonitor } from '../components/Team/MembershipMonitor';
import { TimerMonitor } from '../components/Timer/TimerMonitor';

/** Components that render nothing and run for as long as a workspace is open. */
export function BackgroundTasks() {
  return (
    <>
      <TimerMonitor />
      <TimeZoneMonitor />
      <BillingWarnings />
      <EntitlementMonitor />
      <MembershipMonitor />
      <DeletedParentMonitor />
      <CalendarMonitor />
    </>
  );
}
