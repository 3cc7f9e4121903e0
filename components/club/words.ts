export const ROLE_NAMES = { member: 'Member', trainer: 'Trainer', admin: 'Admin' };

export const WHAT_TRAINERS_SEE =
  "The club's trainers and admins see all your workouts, earlier ones too, with their routes, notes and clips. They also see your fitness tests, name, photo, age, weight and heart rates.";

export const WHAT_STAYS_PRIVATE =
  'They never see your e-mail address, your birth date, or the 200 m around the start and end of a route. Other members see only the live ranking: your name, heart rate, zone and points in a session that you join.';
