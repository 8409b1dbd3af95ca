import {
  CHECK_IDS,
  isParameterId,
  PARAMETER_IDS,
  type ParameterGroup,
  PARAMETERS,
} from '../records/parameters';
import type { FieldId, ParameterId, Pool, Sanitizer } from '../records/types';

export const FIELD_IDS: FieldId[] = [...PARAMETER_IDS, ...CHECK_IDS];

const SANITIZER_FIELDS: Record<Sanitizer, FieldId[]> = {
  chlorine: ['fc', 'cc', 'cya'],
  bromine: ['bromine'],
};

const GROUP_TITLES: Record<ParameterGroup | 'checks', string> = {
  everyTest: 'Every test',
  balance: 'Water balance',
  equipment: 'Equipment',
  checks: 'Checks',
};

function getFieldGroup(fieldId: FieldId): keyof typeof GROUP_TITLES {
  return isParameterId(fieldId) ? PARAMETERS[fieldId].group : 'checks';
}

/** Returns the sections of a form, without the empty ones. */
export function groupFields<Id extends FieldId>(fieldIds: Id[]): { title: string; fieldIds: Id[] }[] {
  return Object.entries(GROUP_TITLES)
    .map(([group, title]) => ({ title, fieldIds: fieldIds.filter((id) => getFieldGroup(id) === group) }))
    .filter((section) => section.fieldIds.length > 0);
}

export function getSanitizerParameter(sanitizer: Sanitizer): ParameterId {
  return sanitizer === 'bromine' ? 'bromine' : 'fc';
}

/** Returns the fields that apply to a pool with `sanitizer`, in display order. */
export function getAvailableFields(sanitizer: Sanitizer): FieldId[] {
  const excludedFields = SANITIZER_FIELDS[sanitizer === 'bromine' ? 'chlorine' : 'bromine'];
  return FIELD_IDS.filter((fieldId) => !excludedFields.includes(fieldId));
}

/** The sanitizer and pH cannot be hidden, because the closure warnings depend on them. */
export function isRequiredField(fieldId: FieldId, sanitizer: Sanitizer): boolean {
  return fieldId === 'ph' || fieldId === getSanitizerParameter(sanitizer);
}

/** Returns `fields` with `fieldId` added or removed, in display order. */
export function toggleField(fields: FieldId[], fieldId: FieldId): FieldId[] {
  return FIELD_IDS.filter((id) => (id === fieldId ? !fields.includes(id) : fields.includes(id)));
}

/** Returns the pool's fields with those of its sanitizer replaced by those of `sanitizer`. */
export function getFieldsForSanitizer(
  pool: Pick<Pool, 'fields' | 'sanitizer'>,
  sanitizer: Sanitizer,
): FieldId[] {
  if (pool.sanitizer === sanitizer) {
    return pool.fields;
  }
  return getAvailableFields(sanitizer).filter(
    (fieldId) => pool.fields.includes(fieldId) || SANITIZER_FIELDS[sanitizer].includes(fieldId),
  );
}
