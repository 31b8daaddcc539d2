interface FieldMessage {
  /** Dotted, such as `periods.0.end`. */
  path: string;
  message: string;
}

/** Flattens react-hook-form's tree of `errors`. */
export function listFieldMessages(errors: unknown, parentKeys: string[] = []): FieldMessage[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ path: parentKeys.join('.'), message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, child]) => listFieldMessages(child, [...parentKeys, key]));
}

const mountedFieldNames = new WeakMap<object, Set<string>>();

/** Records that `control` has a field on screen that shows the errors of `name`. Returns the undo function. */
export function trackMountedField(control: object, name: string): () => void {
  const names = mountedFieldNames.get(control) ?? new Set();
  mountedFieldNames.set(control, names.add(name));
  return () => names.delete(name);
}

/** Returns true if a mounted field shows an error at `path`. */
export function hasMountedField(control: object, path: string): boolean {
  const names = Array.from(mountedFieldNames.get(control) ?? []);
  return names.some((name) => path === name || path.startsWith(`${name}.`));
}
