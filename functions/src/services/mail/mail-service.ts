export interface MailMessage {
  to: string;
  subject: string;
  /** Mail is plain text, so that what users wrote cannot become markup. */
  text: string;
}

export interface MailService {
  sendMail(message: MailMessage): Promise<void>;
}
