export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail is accepted. Rejects on a refusal or a timeout. */
  sendMail(mail: Mail): Promise<void>;
}
