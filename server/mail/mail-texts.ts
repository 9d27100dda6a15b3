import { INVITATION_LIFETIME_DAYS, RESET_LIFETIME_MINUTES } from '@/server/accounts/codes';
import type { Language } from '@/server/http/language';

export type MailKind = 'invitation' | 'password_reset' | 'existing_account';
export type MailText = { readonly subject: string; readonly paragraphs: readonly string[] };

type MailValues = { readonly userName: string; readonly orgName: string; readonly code: string };

export const MAIL_TEXTS: Record<Language, Record<MailKind, (values: MailValues) => MailText>> = {
  en: {
    invitation: ({ userName, orgName, code }) => ({
      subject: `Join ${orgName} on Mastline`,
      paragraphs: [
        `Your invitation code is ${code}`,
        `${userName}, you have been invited to join ${orgName} on Mastline.`,
        `Open the app, tap “I have a code”, and enter this email address and the code. The code works once and expires in ${INVITATION_LIFETIME_DAYS} days.`,
      ],
    }),
    password_reset: ({ orgName, code }) => ({
      subject: 'Reset your Mastline password',
      paragraphs: [
        `Your password reset code is ${code}`,
        `Enter it in Mastline to choose a new password for your account at ${orgName}. The code works once and expires in ${RESET_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, ignore this message. Your password has not changed.',
      ],
    }),
    existing_account: ({ orgName }) => ({
      subject: `${orgName} invited you to Mastline`,
      paragraphs: [
        `${orgName} invited you to Mastline, but this email address already has an account in another organization. That account has not changed.`,
        `To join ${orgName} as well, ask its admin to invite a different address of yours.`,
      ],
    }),
  },
  es: {
    invitation: ({ userName, orgName, code }) => ({
      subject: `Únete a ${orgName} en Mastline`,
      paragraphs: [
        `Tu código de invitación es ${code}`,
        `${userName}, te han invitado a unirte a ${orgName} en Mastline.`,
        `Abre la aplicación, toca «Tengo un código» y escribe este correo y el código. El código sirve una sola vez y vence en ${INVITATION_LIFETIME_DAYS} días.`,
      ],
    }),
    password_reset: ({ orgName, code }) => ({
      subject: 'Restablece tu contraseña de Mastline',
      paragraphs: [
        `Tu código para restablecer la contraseña es ${code}`,
        `Escríbelo en Mastline para elegir una contraseña nueva para tu cuenta de ${orgName}. El código sirve una sola vez y vence en ${RESET_LIFETIME_MINUTES} minutos.`,
        'Si no lo pediste, ignora este mensaje. Tu contraseña no ha cambiado.',
      ],
    }),
    existing_account: ({ orgName }) => ({
      subject: `${orgName} te invitó a Mastline`,
      paragraphs: [
        `${orgName} te invitó a Mastline, pero este correo ya tiene una cuenta en otra organización. Esa cuenta no ha cambiado.`,
        `Para unirte también a ${orgName}, pide a su administrador que invite otro correo tuyo.`,
      ],
    }),
  },
};
