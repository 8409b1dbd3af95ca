import { CHECK_LABELS, PARAMETER_IDS, PARAMETERS } from '../records/parameters';
import type { ParameterId } from '../records/types';
import type { ColumnField } from './types';

const PARAMETER_LABELS = Object.fromEntries(
  PARAMETER_IDS.map((parameterId) => [parameterId, PARAMETERS[parameterId].label]),
) as Record<ParameterId, string>;

/** In display order. The export uses the labels as column names, so each is recognized on import. */
export const FIELD_LABELS: Record<ColumnField, string> = {
  date: 'Date',
  time: 'Time',
  meridiem: 'AM or PM',
  ...PARAMETER_LABELS,
  totalChlorine: 'Total chlorine',
  ...CHECK_LABELS,
  initials: 'Initials',
  note: 'Notes',
  poolName: 'Pool',
  utcOffset: 'UTC offset',
};

export const COLUMN_FIELDS = Object.keys(FIELD_LABELS) as ColumnField[];

/**
 * Other names of each field, in lower case without accents; spaces are not compared. When two columns match one
 * field, the earlier name wins, so names that could mean something else come last.
 */
// prettier-ignore
export const FIELD_ALIASES: Partial<Record<ColumnField, string[]>> = {
  date: ['date time', 'date and time', 'local time', 'taken at', 'tested at', 'measured at', 'timestamp', 'recorded at', 'logged at', 'created at', 'datum', 'zeitstempel', 'horodateur', 'fecha', 'marca temporal', 'when', 'day'],
  time: ['time of day', 'hour', 'uhrzeit', 'zeit', 'hora', 'heure'],
  meridiem: ['am pm'],
  fc: ['fc', 'fac', 'fcl', 'free cl', 'free chlor', 'chlorine free', 'cl free', 'dpd1', 'free', 'freies chlor', 'cloro libre', 'chlore libre', 'chlorine', 'cl', 'cl2', 'chlor', 'cloro', 'chlore'],
  bromine: ['br', 'br2', 'total bromine', 'brom', 'brome', 'bromo'],
  ph: ['ph wert'],
  cc: ['cc', 'cac', 'ccl', 'combined cl', 'comb cl', 'comb chlorine', 'chlorine combined', 'cl combined', 'gebundenes chlor', 'chlore combine', 'cloro combinado', 'combined', 'chloramines', 'chloramine'],
  totalChlorine: ['tc', 'tcl', 'total cl', 'total cl2', 'tot cl', 'total chlor', 'chlorine total', 'cl total', 'dpd3', 'gesamtchlor', 'cloro total', 'chlore total'],
  tempF: ['temp', 'temperatur', 'temperatura', 'wassertemperatur', 'temperature de l eau', 'temperature eau', 'temperatura del agua'],
  orp: ['redox', 'oxidation reduction potential'],
  ta: ['total alkalinity', 'ta', 'alk', 'total alk', 'tot alk', 't alk', 'alkalinity total', 'alkalinitat', 'alcalinidad', 'alcalinite'],
  ch: ['calcium hardness', 'ch', 'ca hardness', 'cal hardness', 'calc hardness', 'calcium hard', 'hardness calcium', 'calciumharte', 'kalziumharte', 'durete calcique', 'dureza calcica', 'ca', 'cal', 'hardness'],
  cya: ['cya', 'cyanuric acid', 'cyanuric', 'isocyanuric acid', 'cyanursaure', 'acide cyanurique', 'acido cianurico', 'stabilisant', 'stabiliser', 'stab', 'conditioner'],
  tds: ['total dissolved solids', 'dissolved solids'],
  salt: ['salinity', 'nacl', 'salz', 'salzgehalt', 'sel', 'sal'],
  borate: ['borates', 'bor', 'boron'],
  flowGpm: ['flow rate', 'flow meter'],
  filterPsi: ['pressure', 'filter gauge', 'pressure gauge', 'influent pressure', 'influent', 'filterdruck', 'pression'],
  batherCount: ['bather count', 'bather load', 'bather', 'number of bathers', 'no of bathers', 'swimmers', 'total bathers', 'attendance'],
  isDrainVisible: ['drain visible', 'is drain visible', 'bottom visible'],
  isBackwashed: ['backwashed', 'backwash', 'filter backwash', 'is backwashed'],
  initials: ['initial', 'init', 'kurzel', 'initiales', 'iniciales', 'operator initials', 'staff initials', 'tester initials', 'tech initials', 'tested by', 'checked by', 'logged by', 'recorded by', 'by', 'operator', 'tester', 'technician', 'tech', 'staff', 'employee', 'inspector', 'signature'],
  note: ['note', 'comments', 'comment', 'remarks', 'remark', 'observations', 'memo', 'corrective action', 'corrective actions', 'action taken', 'notizen', 'bemerkung', 'bemerkungen', 'kommentar', 'remarques', 'commentaires', 'notas', 'observaciones'],
  poolName: ['pool name', 'body of water', 'pool spa', 'pool or spa', 'venue', 'facility name', 'facility', 'location', 'site'],
};

/** Returns the parameter whose unit and limits apply to `field`, or null if it is not numeric. */
export function getFieldParameter(field: ColumnField | null): ParameterId | null {
  if (field === 'totalChlorine') {
    return 'fc';
  }
  return PARAMETER_IDS.find((parameterId) => parameterId === field) ?? null;
}
