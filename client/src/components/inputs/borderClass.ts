interface InputState {
  hasError: boolean;
  isFocused?: boolean;
}

export function getBorderClass({ hasError, isFocused = false }: InputState): string {
  if (hasError) return 'border-primary';
  return isFocused ? 'border-foreground' : 'border-outline';
}
