import {
  ALERT_DURATION_MS,
  type AlertInput,
  detectScoreAlerts,
  EMPTY_ALERT_HISTORY,
  type ScoreAlert,
} from '@rafters/domain/gameDay/scoreAlerts';
import { useEffect, useState } from 'react';

/** When several teams score at once, any more than this would be old news by their turn. */
const MAX_QUEUE_LENGTH = 3;

/** Returns the alert to show. One that `isAllowed` refuses is dropped, never kept for later. */
export function useScoreAlerts(
  input: AlertInput,
  isAllowed: (alert: ScoreAlert) => boolean,
): ScoreAlert | undefined {
  const [state, setState] = useState(() => ({
    input,
    history: detectScoreAlerts(EMPTY_ALERT_HISTORY, input).history,
    queue: [] as ScoreAlert[],
  }));
  if (state.input !== input) {
    const { history, alerts } = detectScoreAlerts(state.history, input);
    setState({
      input,
      history,
      queue: [...state.queue, ...alerts].filter(isAllowed).slice(0, MAX_QUEUE_LENGTH),
    });
  } else if (!state.queue.every(isAllowed)) {
    setState({ ...state, queue: state.queue.filter(isAllowed) });
  }

  const [alert] = state.queue;
  useEffect(() => {
    if (!alert) return;
    const timer = setTimeout(
      () => setState((previous) => ({ ...previous, queue: previous.queue.slice(1) })),
      ALERT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [alert]);
  return alert;
}
