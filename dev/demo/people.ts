import type { ProfileInput, Role, Sex } from '@/core/contracts/profile';

export const DEMO_PASSWORD = 'thrum-demo-password';
export const DEMO_LOGINS = {
  member: 'member@thrum.test',
  trainer: 'trainer@thrum.test',
  admin: 'admin@thrum.test',
};

const ROWS: [name: string, sex: Sex, birthDate: string, heightCm: number, weightKg: number, maxHr: number][] =
  [
    ['Ingrid Solberg', 'f', '1979-02-11', 171, 66, 176],
    ['Marco Bellini', 'm', '1988-09-23', 181, 79, 186],
    ['Maya Okafor', 'f', '1993-04-01', 168, 63.5, 190],
    ['Tomás Rivera', 'm', '1985-06-17', 176, 84, 181],
    ['Yuki Tanaka', 'f', '1998-12-05', 160, 54, 195],
    ['Sam Whitlock', 'x', '1991-03-29', 173, 70, 187],
    ['Amira Haddad', 'f', '1974-08-14', 165, 72, 170],
    ['Jonas Lindqvist', 'm', '2001-01-20', 189, 88, 197],
    ['Priya Raman', 'f', '1989-10-09', 163, 58, 184],
    ['Kwame Mensah', 'm', '1968-05-02', 179, 93.5, 163],
    ['Zofia Kowalczyk', 'f', '1995-07-26', 174, 68, 191],
    ['Liam Gallacher', 'm', '1982-11-30', 183, 86, 177],
    ['Noor de Vries', 'f', '2003-02-08', 177, 65, 198],
    ['Andrei Popescu', 'm', '1990-04-01', 178, 81, 185],
  ];

const LOGIN_ROLES: Role[] = ['admin', 'trainer', 'member'];

/** An admin, a trainer and a dozen members, in that order. All are invented. */
export const DEMO_PEOPLE = ROWS.map(([name, sex, birth_date, height_cm, weight_kg, max_hr], index) => {
  const role = LOGIN_ROLES[index];
  const profile: ProfileInput = { name, sex, birth_date, height_cm, weight_kg, max_hr, rest_hr: 52 + index };
  return {
    profile,
    role: role ?? 'member',
    email: role ? DEMO_LOGINS[role] : `member${index - 1}@thrum.test`,
  };
});
