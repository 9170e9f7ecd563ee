import { type Medication, medicationDetailsSchema } from '../medications/medicationSchema';

/** Another active medication whose name equals `name`, ignoring case and extra whitespace. */
export function findActiveDuplicate(
  medications: readonly Medication[],
  { id, name }: Pick<Medication, 'id' | 'name'>,
): Medication | undefined {
  const key = medicationDetailsSchema.shape.name.safeParse(name).data?.normalize().toLowerCase();
  return medications.find(
    other => other.active && other.id !== id && other.name.normalize().toLowerCase() === key,
  );
}
