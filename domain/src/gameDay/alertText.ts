import { LEAGUES } from '../leagues/leagues';
import type { ScoreAlert } from './scoreAlerts';

export function formatAlertHeadline(alert: ScoreAlert): string {
  switch (alert.type) {
    case 'goal':
      return 'Goal';
    case 'touchdown':
      return 'Touchdown';
    case 'run':
      return alert.pointCount === 1 ? 'Run scores' : `${alert.pointCount} runs score`;
    case 'leadChange':
      return 'Lead change';
    case 'win': {
      // "Lions win", but a school is singular: "Duke wins".
      const { game, side } = alert;
      return `${game[side].shortName} ${LEAGUES[game.league].isCollege ? 'wins' : 'win'}`;
    }
    case 'eagle':
      if (alert.strokes === 1) return 'Hole in one';
      return (alert.par ?? 0) - alert.strokes > 2 ? 'Albatross' : 'Eagle';
  }
}
