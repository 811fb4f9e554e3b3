import { MS_PER_SECOND } from '../../domain/time/units';
import { formatElapsedTime } from '../../domain/timer/formatElapsedTime';
import { useClockValue } from '../../hooks/useClock';
import { Typography, type TypographyProps } from '../UI/Typography';

interface ElapsedTimeProps extends TypographyProps {
  start: number;
}

/** The timer's clock. It is a component of its own, so that a tick renders nothing else. */
export function ElapsedTime({ start, ...typographyProps }: ElapsedTimeProps) {
  const text = useClockValue(MS_PER_SECOND, (now) => formatElapsedTime(now - start));
  return (
    <Typography role="timer" isTabular {...typographyProps}>
      {text}
    </Typography>
  );
}
