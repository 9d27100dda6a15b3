import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { MailText } from '@/server/mail/mail-texts';
import type { Settings } from '@/server/settings';

const SMTP_TIMEOUT_MS = 15_000;

/** A refused login or sender is not permanent: the operator can correct the settings. */
const permanentRejectionSchema = z.object({
  responseCode: z.number().min(500),
  command: z.enum(['RCPT TO', 'DATA']),
});

export type Mailer = {
  sendMail(address: string, text: MailText): Promise<void>;
  close(): void;
};

export function isPermanentRejection(error: unknown): boolean {
  return permanentRejectionSchema.safeParse(error).success;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(address, { subject, paragraphs }) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address },
        subject,
        text: paragraphs.join('\n\n'),
      });
    },
    close: () => transport.close(),
  };
}
