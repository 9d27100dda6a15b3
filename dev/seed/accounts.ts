import type { Role } from '@/domain/records/user';

export const SEED_PASSWORD = 'mastline-dev';

type SeedAccount = {
  readonly email: string;
  readonly name: string;
  readonly role: Role;
  readonly authorized?: boolean;
};

export const SEED_ACCOUNTS = {
  surveyor: { email: 'surveyor@example.com', name: 'Marisol Vega', role: 'surveyor' },
  secondSurveyor: { email: 'surveyor2@example.com', name: 'Theo Lindqvist', role: 'surveyor' },
  installer: { email: 'installer@example.com', name: 'Darnell Brooks', role: 'installer' },
  coordinator: { email: 'coordinator@example.com', name: 'Priya Raman', role: 'coordinator' },
  admin: { email: 'admin@example.com', name: 'Helen Okoro', role: 'admin' },
  unauthorized: {
    email: 'unauthorized@example.com',
    name: 'Cole Hartman',
    role: 'surveyor',
    authorized: false,
  },
} satisfies Record<string, SeedAccount>;

export type AccountName = keyof typeof SEED_ACCOUNTS;
