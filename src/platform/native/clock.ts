import type { Clock } from '../system';

export const clock: Clock = {
  getTimestamp: () => Date.now(),

  getLocalDate() {
    // Hermes caches the time zone of Date until the app restarts. A new formatter reads the current one.
    const formatter = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    const [month, day, year] = formatter.format(Date.now()).split('/');
    return `${year}-${month}-${day}`;
  },
};
