const CRITICAL_BATTERY_PCT = 5;
export const PRE_START_HINT_BELOW_PCT = 80;
/** iOS reports 5 % steps, so only a larger rise shows that the phone was charged. */
const RECHARGE_MARGIN_PCT = 5;

const SEVERITIES = ['none', 'low', 'critical'] as const;
export type BatterySeverity = (typeof SEVERITIES)[number];

export interface BatteryWarning {
  title: string;
  body: string;
}

function classifyLevel(levelPct: number, thresholdPct: number): BatterySeverity {
  if (levelPct <= CRITICAL_BATTERY_PCT) return 'critical';
  return levelPct < thresholdPct ? 'low' : 'none';
}

const isMoreSevere = (first: BatterySeverity, second: BatterySeverity): boolean =>
  SEVERITIES.indexOf(first) > SEVERITIES.indexOf(second);

function createWarning(severity: BatterySeverity, levelPct: number): BatteryWarning {
  return severity === 'critical'
    ? {
        title: `Battery almost empty: ${levelPct} %`,
        body: 'Your phone may switch off soon. Tell someone where you are.',
      }
    : {
        title: `Battery low: ${levelPct} %`,
        body: 'Keep enough charge to call for help.',
      };
}

/** Warns once per severity, and again only after the phone was charged past that severity. */
export function evaluateBatteryLevel(
  levelPct: number,
  thresholdPct: number,
  warnedSeverity: BatterySeverity,
): { warnedSeverity: BatterySeverity; warning: BatteryWarning | null } {
  const severity = classifyLevel(levelPct, thresholdPct);
  if (isMoreSevere(severity, warnedSeverity)) {
    return { warnedSeverity: severity, warning: createWarning(severity, levelPct) };
  }

  const severityWithMargin = classifyLevel(levelPct - RECHARGE_MARGIN_PCT, thresholdPct);
  const wasCharged = isMoreSevere(warnedSeverity, severityWithMargin);
  return { warnedSeverity: wasCharged ? severityWithMargin : warnedSeverity, warning: null };
}
