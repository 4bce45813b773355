import type { Mail, Mailer } from "../src/mail/mailer";

const MAX_MAIL_COUNT = 1000;

export interface Mailbox extends Mailer {
  /** Returns the mail sent to `address`, or all mail, newest first. */
  listMail(address?: string): Mail[];
}

/** A stand-in for SMTP that keeps mail in memory. */
export function createMailbox(): Mailbox {
  let mails: Mail[] = [];
  return {
    async sendMail(mail) {
      mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
    },
    listMail: address => mails.filter(mail => !address || mail.to === address)
  };
}
