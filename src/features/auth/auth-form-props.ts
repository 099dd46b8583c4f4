export type AuthFormProps = {
  /** An invitation that the request also accepts. Its `email` cannot be edited. */
  invitation?: { inviteCode: string; email: string };
  /** Called when the server has accepted the request, before the session starts. */
  onAuthenticated?: () => void;
};
