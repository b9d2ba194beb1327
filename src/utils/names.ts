export function getFirstName(name: string): string {
  return name.split(' ')[0];
}

export function getInitials(name: string): string {
  const initials = name.split(' ').map(word => Array.from(word)[0] ?? '');
  return (initials[0] + (initials.slice(1).at(-1) ?? '')).toUpperCase();
}
