export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}
