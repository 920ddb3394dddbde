import { formatDuration } from '../../utils/time';

/** "a stall", "an AC stall" or "a DC stall". */
export const formatStall = current =>
  ({ AC: 'an AC stall', DC: 'a DC stall' })[current] ?? 'a stall';

export const formatTimeLeft = ({ expiresAt }, now) =>
  `${formatDuration(Date.parse(expiresAt) - now)} left`;
