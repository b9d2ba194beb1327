export function ForgotPasswordSheet(_props: {
  isVisible: boolean;
  initialEmail: string;
  onClose(): void;
}) {
  return null;
}
