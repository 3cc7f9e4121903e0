import { WHAT_STAYS_PRIVATE, WHAT_TRAINERS_SEE } from '../club/words';
import { Column, Page } from '../shell/Page';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const SECTIONS = {
  'What is stored': [
    'Your e-mail address, a hash of your password, your profile and photo, and what you record: workouts with their heart rates, routes, notes and clips, and fitness tests.',
    'It is kept on the server that you signed in to, and on your device so that the app works offline. Thrum has no advertising and no analytics.',
  ],
  'Who sees it': [
    'Without a club, no other user does.',
    WHAT_TRAINERS_SEE,
    WHAT_STAYS_PRIVATE,
    'Their access ends the moment that you leave the club.',
  ],
  'Your choices': [
    'Your location is recorded only during a GPS workout.',
    'On the Me tab you can download all your data, or delete your account with everything in it. Whoever runs the server may keep backups for a while.',
  ],
};

export function PrivacyPage() {
  return (
    <Page title="Privacy">
      <Column>
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <Card key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      </Column>
    </Page>
  );
}
